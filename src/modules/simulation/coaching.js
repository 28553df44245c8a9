import { BASE_ZONE, getAimZone, isFinitePoint } from './aimZones';
import { calculateCoverage } from './coverage';
import { getChargeRatio, MAX_TICK_COUNT, TICKS_PER_SECOND } from './simulation';

const LEAVE_INTENSITY = 65;
const MAX_TICKS_WITHOUT_PROGRESS = 5 * TICKS_PER_SECOND;
const LEAVE_TICK_COUNT = MAX_TICK_COUNT - 5 * TICKS_PER_SECOND;
const LOW_CHARGE_RATIO = 0.2;
const MIN_SWEEP_COVERAGE = 0.6;

function isTimeToLeave({ intensity, firstDischargeIntensity, dischargeTickCount, elapsedTickCount }) {
  const isFireResisting = dischargeTickCount >= MAX_TICKS_WITHOUT_PROGRESS && intensity >= firstDischargeIntensity;
  return isFireResisting || intensity >= LEAVE_INTENSITY || elapsedTickCount >= LEAVE_TICK_COUNT;
}

function selectAimPrompt(aimPoint) {
  if (!isFinitePoint(aimPoint) || Math.abs(aimPoint.x) > BASE_ZONE.halfWidth) {
    return 'aimAtFire';
  }
  return aimPoint.y > BASE_ZONE.maxY ? 'aimLower' : 'aimHigher';
}

/** Returns how many of the four steps (pull, aim, squeeze, sweep) the learner is doing now, counted in order. */
export function countCompletedSteps(runState, { isPinPulled, isSqueezing, aimPoint }) {
  const stepResults = [
    isPinPulled,
    getAimZone(aimPoint, runState.intensity) === 'base',
    isSqueezing,
    calculateCoverage(runState.dischargeSamples) >= MIN_SWEEP_COVERAGE,
  ];
  return stepResults.includes(false) ? stepResults.indexOf(false) : stepResults.length;
}

/** Returns the id of the Guided prompt. `input` is a tick's input plus `isLeverBlocked`. */
export function selectPrompt(runState, input) {
  if (!input.isPinPulled) {
    return input.isLeverBlocked ? 'pullPinFirst' : 'pull';
  }
  if (isTimeToLeave(runState)) {
    return 'timeToLeave';
  }
  if (getChargeRatio(runState) <= LOW_CHARGE_RATIO) {
    return 'chargeLow';
  }
  const promptByCompletedStepCount = {
    1: selectAimPrompt(input.aimPoint),
    2: 'squeeze',
    3: 'sweep',
    4: 'keepSweeping',
  };
  return promptByCompletedStepCount[countCompletedSteps(runState, input)];
}
