import { useMemo } from 'react';
import { interpolate, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { DEFAULT_CAMERA, getStageTransform } from './camera';
import { getDisplayedFrameIndex } from './turntable';

function interpolateRect(startRect, endRect, progress) {
  'worklet';
  const interpolateField = (field) => interpolate(progress, [0, 1], [startRect[field], endRect[field]]);
  return {
    x: interpolateField('x'),
    y: interpolateField('y'),
    width: interpolateField('width'),
    height: interpolateField('height'),
  };
}

/** Returns the shared values that place the model. Gestures and animations change them without a React render. */
export function useStage({ frames, assembledRect, explodedRect }) {
  const rotation = useSharedValue(0);
  const isLoadedByFrame = useSharedValue(frames.map(() => false));
  const explodeProgress = useSharedValue(0);
  const camera = useSharedValue(DEFAULT_CAMERA);
  const pinchCenter = useSharedValue({ x: 0, y: 0 });
  // One point, and so invisible, until the workspace has been measured.
  const viewport = useSharedValue({ width: 1, height: 1 });

  const frameIndex = useDerivedValue(() => getDisplayedFrameIndex(rotation.get(), isLoadedByFrame.get()));
  const framing = useDerivedValue(() => ({
    contentRect: interpolateRect(assembledRect, explodedRect, explodeProgress.get()),
    viewport: viewport.get(),
  }));
  const transform = useDerivedValue(() => getStageTransform(camera.get(), framing.get()));

  return useMemo(
    () => ({
      rotation,
      isLoadedByFrame,
      explodeProgress,
      camera,
      pinchCenter,
      viewport,
      frameIndex,
      framing,
      transform,
    }),
    [rotation, isLoadedByFrame, explodeProgress, camera, pinchCenter, viewport, frameIndex, framing, transform],
  );
}
