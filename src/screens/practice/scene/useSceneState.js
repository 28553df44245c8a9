import { useEffect } from 'react';
import { useDerivedValue, useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { advanceSceneState, createSceneState, STEPS_PER_SECOND } from './sceneState';

const STEP_MS = 1000 / STEPS_PER_SECOND;
const MAX_CATCH_UP_MS = 4 * STEP_MS;

/** Runs the scene's one clock on the UI thread, and returns the scene state as a shared value. */
export function useSceneState({ startIntensity, runValues, consequence, hasSpread, isMotionReduced, isAnimating }) {
  const { intensity, aimPoint, isDischarging } = runValues;
  const sceneState = useSharedValue(createSceneState({ intensity: startIntensity, hasSpread }));
  // Starting between two display frames keeps rounding from moving a step between them.
  const pendingMs = useSharedValue(STEP_MS / 4);

  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    'worklet';
    const elapsedMs = Math.min(MAX_CATCH_UP_MS, pendingMs.get() + (timeSincePreviousFrame ?? 0));
    pendingMs.set(elapsedMs % STEP_MS);
    for (let stepEndMs = STEP_MS; stepEndMs <= elapsedMs; stepEndMs += STEP_MS) {
      const input = {
        intensity: intensity.get(),
        aimPoint: aimPoint.get(),
        isDischarging: isDischarging.get(),
        consequence,
        isMotionReduced,
      };
      sceneState.set(advanceSceneState(sceneState.get(), input));
    }
  }, false);

  useEffect(() => frameCallback.setActive(isAnimating), [frameCallback, isAnimating]);

  return sceneState;
}

/** Returns one field of `sceneState`. A style that reads it is updated only when that field changes. */
export function useSceneValue(sceneState, key) {
  return useDerivedValue(() => sceneState.get()[key]);
}

/** Returns the intensity as a whole number, for a large or soft view that need not be restyled on every step. */
export function useRoundedIntensity(sceneState) {
  return useDerivedValue(() => Math.round(sceneState.get().intensity));
}
