// Curves that the scene's styles follow.
import { interpolate } from 'react-native-reanimated';
import { getFlameHeight } from '../../../modules/simulation/aimZones';

/** Every repeating change of brightness or position uses these, so that nothing flashes three times a second. */
const FREQUENCIES_HZ = { slowFlicker: 0.9, fastFlicker: 2.3, sputter: 2.5, shake: 2.8 };

const SPUTTER_CHARGE_RATIO = 0.16;
const SHAKE_DURATION_SEC = 1.1;

/** Maps `value` from the range `from` to the range `to`, and stops at their ends. */
export function mapRange(value, from, to) {
  'worklet';
  return interpolate(value, from, to, 'clamp');
}

function getWave(timeSec, frequencyHz) {
  'worklet';
  return Math.sin(timeSec * frequencyHz * 2 * Math.PI);
}

/** Returns the frame of `sheet` at `timeSec`. After its last frame a sheet continues from `loopStartFrame`. */
export function getFrameIndex({ frameCount, framesPerSecond, loopStartFrame }, timeSec) {
  'worklet';
  const elapsedFrameCount = Math.round(timeSec * framesPerSecond - 0.25);
  if (elapsedFrameCount < frameCount) {
    return Math.max(0, elapsedFrameCount);
  }
  return loopStartFrame + ((elapsedFrameCount - loopStartFrame) % (frameCount - loopStartFrame));
}

/** Returns the size of the fire in fire widths. A weak fire draws in from the edges of the fuel. */
export function getFlameSize({ intensity, burnLevel }) {
  'worklet';
  return {
    width: mapRange(intensity, [0, 30, 100], [0.55, 0.96, 1.2]) * mapRange(burnLevel, [0, 1], [0.5, 1]),
    height: getFlameHeight(intensity) * burnLevel,
  };
}

/** Returns how strongly the fire lights its surroundings, from 0 to 1. */
export function getFirelight({ fireSec, intensity, burnLevel }, isMotionReduced) {
  'worklet';
  const flicker =
    0.6 * getWave(fireSec, FREQUENCIES_HZ.slowFlicker) + 0.4 * getWave(fireSec, FREQUENCIES_HZ.fastFlicker);
  return mapRange(intensity, [0, 35, 80], [0.25, 0.78, 0.9]) * burnLevel * (isMotionReduced ? 1 : 1 + 0.11 * flicker);
}

/** Returns the strength of the discharge, from 0 to 1. It sputters as the charge ends; if `isMotionReduced`, it only weakens. */
export function getSprayPressure(chargeRatio, spraySec, isMotionReduced) {
  'worklet';
  const depletion = mapRange(chargeRatio, [0, SPUTTER_CHARGE_RATIO], [1, 0]);
  const gap = isMotionReduced ? 0.5 : 0.5 + 0.5 * getWave(spraySec, FREQUENCIES_HZ.sputter);
  return 1 - Math.sqrt(depletion) * (0.15 + 0.8 * gap);
}

/** Returns the shake of a consequence `timeSec` after it starts, from -1 to 1. */
export function getShake(timeSec) {
  'worklet';
  return getWave(timeSec, FREQUENCIES_HZ.shake) * mapRange(timeSec, [0, 0.05, SHAKE_DURATION_SEC], [0, 1, 0]);
}
