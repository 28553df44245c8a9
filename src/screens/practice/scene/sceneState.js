// The scene's own state: the run's values, which jump once a tick, turned into values that move smoothly.
// A level runs from 0 to 1. A value that ends in Sec is a clock, which runs only while its sprites can be seen.
import { getAimZone } from '../../../modules/simulation/aimZones';
import { clamp } from '../../../utils/numbers';

export const STEPS_PER_SECOND = 30;
/** How long a consequence, or the fire dying into smoke, plays after the run ends. */
export const ENDING_DURATION_MS = 2400;

const STEP_SEC = 1 / STEPS_PER_SECOND;
const SMOOTHING_RATIO = 0.22;
const REDUCED_MOTION_SPEED_RATIO = 0.5;
/** Below this intensity, what is left of the fire gives off steam and pale smoke. */
const STEAM_INTENSITY = 14;
/** The agent is drawn arriving for this long after a dangerous discharge, though the run has ended. */
const DANGEROUS_DISCHARGE_SEC = 0.6;
/** A consequence sets nearby things alight after this long. */
const SPREAD_DELAY_SEC = 0.6;
/** The consequence waits for the agent to reach the fuel. */
export const CONSEQUENCE_DELAY_SEC = 0.2;

export function createSceneState({ intensity, hasSpread }) {
  return {
    fireSec: 0,
    spraySec: 0,
    consequenceSec: 0,
    intensity,
    burnLevel: 1,
    spreadLevel: hasSpread ? 1 : 0,
    steamLevel: 0,
    sprayLevel: 0,
    impactLevel: 0,
    hitLevel: 0,
    hitX: 0,
    residueLevel: 0,
  };
}

/** Moves `level` one step toward 1 over `riseSec` if `isRising`, and otherwise toward 0 over `fallSec`. */
function advanceLevel(level, isRising, riseSec, fallSec) {
  'worklet';
  return clamp(level + (isRising ? STEP_SEC / riseSec : -STEP_SEC / fallSec), 0, 1);
}

function approachValue(value, target) {
  'worklet';
  const difference = target - value;
  return Math.abs(difference) < 0.01 ? target : value + difference * SMOOTHING_RATIO;
}

/** Returns the state one step later. `input` holds the run's values, `consequence` and `isMotionReduced`. */
export function advanceSceneState(state, input) {
  'worklet';
  const isBurning = input.intensity > 0;
  const isSpraying =
    input.consequence === 'dangerousAgent' ? state.consequenceSec < DANGEROUS_DISCHARGE_SEC : input.isDischarging;
  const aimZone = isSpraying ? getAimZone(input.aimPoint, input.intensity) : 'offTarget';
  const isSpreading = state.spreadLevel > 0 || state.consequenceSec > SPREAD_DELAY_SEC;
  const isSuppressing = input.intensity < state.intensity && aimZone === 'base';
  return {
    fireSec: state.fireSec + STEP_SEC * (input.isMotionReduced ? REDUCED_MOTION_SPEED_RATIO : 1),
    spraySec: state.spraySec + (state.impactLevel > 0 ? STEP_SEC : 0),
    consequenceSec: input.consequence ? state.consequenceSec + STEP_SEC : 0,
    intensity: approachValue(state.intensity, input.intensity),
    burnLevel: advanceLevel(state.burnLevel, isBurning, 0.2, 0.6),
    spreadLevel: advanceLevel(state.spreadLevel, isSpreading && isBurning, 1.1, 0.6),
    steamLevel: advanceLevel(state.steamLevel, input.intensity < STEAM_INTENSITY, 1, 1),
    sprayLevel: advanceLevel(state.sprayLevel, isSpraying, 0.13, 0.2),
    impactLevel: advanceLevel(state.impactLevel, isSpraying, 0.35, 0.8),
    hitLevel: advanceLevel(state.hitLevel, aimZone !== 'offTarget', 0.25, 0.45),
    hitX: aimZone === 'offTarget' ? state.hitX : approachValue(state.hitX, input.aimPoint.x),
    residueLevel: advanceLevel(state.residueLevel, isSuppressing || !isBurning, isBurning ? 7 : 0.7, Infinity),
  };
}
