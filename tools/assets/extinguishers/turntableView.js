import { FRONT_YAW_DEGREES } from './scene/designs.js';

/** Size in pixels of an untrimmed zoom frame. Every rectangle in the generated index is measured on it. */
export const CANVAS_SIZE = { width: 1200, height: 1800 };

/** Loads the whole `model` and returns `{ partIds, frontView }`, with a view that it fills through a full turn. */
export async function loadTurntable(studio, model) {
  const { height, turnRadius, partIds } = await studio.loadSubject({ model });
  const heightToFitWidth = (2 * turnRadius * CANVAS_SIZE.height) / CANVAS_SIZE.width;
  const frontView = {
    ...CANVAS_SIZE,
    target: [0, height * 0.49, 0],
    viewHeight: Math.max(height * 1.11, heightToFitWidth * 1.04),
    yawDegrees: FRONT_YAW_DEGREES,
  };
  return { partIds, frontView };
}

/** A higher `frameIndex` turns the near side of the model to the right. */
export function getFrameView(frontView, frameIndex, frameCount) {
  return { ...frontView, yawDegrees: frontView.yawDegrees + (360 * frameIndex) / frameCount };
}
