import { useMemo } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useDerivedValue,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { applyAimAssist } from '../../../modules/simulation/aimAssist';
import { clamp } from '../../../utils/numbers';

// All in fire widths. The reticle starts on the flames, so that the learner has to bring it down.
export const FLAMES_AIM_POINT = { x: 0, y: 0.85 };
const AIM_LIMITS = { maxX: 1.25, minY: -1, maxY: 1.7 };
const SWEEP_HALF_WIDTH = 0.55;
const SWEEP_STROKE_MS = 800;

function createSweepAnimation() {
  // The sweep is an input to the rules, so it also runs under reduced motion.
  const reduceMotion = ReduceMotion.Never;
  const config = { duration: SWEEP_STROKE_MS, easing: Easing.inOut(Easing.sin), reduceMotion };
  const strokes = withRepeat(withTiming(SWEEP_HALF_WIDTH, config), -1, true, undefined, reduceMotion);
  return withSequence(reduceMotion, withTiming(-SWEEP_HALF_WIDTH, config), strokes);
}

/** Returns the shared value `aimPoint`, after any assistance, and the functions that move it. */
export function useAim(isAimAssisted) {
  const inputX = useSharedValue(FLAMES_AIM_POINT.x);
  const inputY = useSharedValue(FLAMES_AIM_POINT.y);
  const aimPoint = useDerivedValue(() => {
    const inputPoint = { x: inputX.get(), y: inputY.get() };
    return isAimAssisted ? applyAimAssist(inputPoint) : inputPoint;
  });

  return useMemo(() => {
    const setAimPoint = ({ x, y }) => {
      'worklet';
      inputX.set(clamp(x, -AIM_LIMITS.maxX, AIM_LIMITS.maxX));
      inputY.set(clamp(y, AIM_LIMITS.minY, AIM_LIMITS.maxY));
    };
    const moveAimPoint = (deltaX, deltaY) => {
      'worklet';
      setAimPoint({ x: inputX.get() + deltaX, y: inputY.get() + deltaY });
    };
    return {
      aimPoint,
      setAimPoint,
      moveAimPoint,
      setAimHeight: (y) => inputY.set(y),
      startSweep: () => inputX.set(createSweepAnimation()),
      stopSweep: () => cancelAnimation(inputX),
    };
  }, [aimPoint, inputX, inputY]);
}
