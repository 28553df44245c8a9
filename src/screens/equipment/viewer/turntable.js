// A `rotation` is measured in frames. It is unbounded, so that an animation can cross the front in either direction.

export const FRONT_FRAME_INDEX = 0;

function wrapFrameIndex(frameNumber, frameCount) {
  'worklet';
  return ((frameNumber % frameCount) + frameCount) % frameCount;
}

/** Returns the loaded frame that is nearest to `rotation`, so that a drag during loading never shows a blank. */
export function getDisplayedFrameIndex(rotation, isLoadedByFrame) {
  'worklet';
  const frameCount = isLoadedByFrame.length;
  for (let distance = 0; distance <= frameCount / 2; distance++) {
    for (const direction of [1, -1]) {
      const frameIndex = wrapFrameIndex(Math.round(rotation) + direction * distance, frameCount);
      if (isLoadedByFrame[frameIndex]) {
        return frameIndex;
      }
    }
  }
  return FRONT_FRAME_INDEX;
}

export function getNearestFrontRotation(rotation, frameCount) {
  return Math.round(rotation / frameCount) * frameCount;
}
