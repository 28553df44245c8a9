import { clamp, roundToDecimals } from '../../utils/numbers';
import { AIM_FACTOR_BY_ZONE, getAimZone } from './aimZones';
import { advanceDischargeSamples, calculateCoverage } from './coverage';

export const TICK_DURATION_MS = 100;
export const TICKS_PER_SECOND = 1000 / TICK_DURATION_MS;
export const MAX_TICK_COUNT = 600;
export const MAX_INTENSITY = 100;

const ESCALATION_INTENSITY = 40;
const FACTOR_DECIMAL_COUNT = 3;
// Rounding each tick keeps floating-point error from moving the tick in which intensity reaches 0 or 100.
const INTENSITY_DECIMAL_COUNT = 9;

const OUTCOME_BY_END_REASON = {
  extinguished: 'extinguished',
  dangerousAgent: 'escalated',
  fireGrew: 'escalated',
  chargeEmpty: 'notExtinguished',
  timeLimit: 'notExtinguished',
  learnerLeft: 'notExtinguished',
};

export const END_REASONS = Object.keys(OUTCOME_BY_END_REASON);

/** Returns the state before the first tick. `compatibility` is the record of `agent` on the scenario's class. */
export function createRunState({ scenario, model, agent, compatibility, mode }) {
  return {
    mode,
    agentId: agent.id,
    growthRate: scenario.growthRate,
    suppressRate: agent.suppressRate,
    compatibilityFactor: compatibility.factor,
    isAgentDangerous: compatibility.escalates,
    chargeTickCount: Math.round(model.chargeSeconds * TICKS_PER_SECOND),
    intensity: scenario.startIntensity,
    elapsedTickCount: 0,
    dischargeTickCount: 0,
    firstDischargeIntensity: null,
    isPinOut: false,
    isPinSkipped: false,
    isDischarging: false,
    dischargeSamples: [],
    aimTotal: 0,
    coverageTotal: 0,
    endReason: null,
    outcome: null,
  };
}

/** Returns the share of the charge (0 to 1) that remains. */
export function getChargeRatio(runState) {
  return 1 - runState.dischargeTickCount / runState.chargeTickCount;
}

/** Returns the remaining charge in whole seconds, rounded up. */
export function getChargeSeconds(runState) {
  return Math.ceil((runState.chargeTickCount - runState.dischargeTickCount) / TICKS_PER_SECOND);
}

/** Returns `runState` ended for `endReason`. An ended state is returned unchanged. */
export function endRunState(runState, endReason) {
  if (runState.outcome !== null) {
    return runState;
  }
  return {
    ...runState,
    intensity: clamp(runState.intensity, 0, MAX_INTENSITY),
    endReason,
    outcome: OUTCOME_BY_END_REASON[endReason],
  };
}

function findEndReason(runState) {
  if (runState.isDischarging && runState.isAgentDangerous) {
    return 'dangerousAgent';
  }
  if (runState.intensity <= 0) {
    return 'extinguished';
  }
  if (runState.intensity >= MAX_INTENSITY) {
    return 'fireGrew';
  }
  if (runState.dischargeTickCount >= runState.chargeTickCount) {
    return 'chargeEmpty';
  }
  return runState.elapsedTickCount >= MAX_TICK_COUNT ? 'timeLimit' : null;
}

function calculateIntensityChange(runState, { isDischarging, aim, coverage }) {
  if (isDischarging && runState.isAgentDangerous) {
    return ESCALATION_INTENSITY;
  }
  const suppressionRate = runState.suppressRate * runState.compatibilityFactor * aim * coverage;
  return (runState.growthRate - suppressionRate) / TICKS_PER_SECOND;
}

/** Returns the state one tick after `runState`. An ended state is returned unchanged. */
export function advanceRunState(runState, { isPinPulled, isSqueezing, aimPoint }) {
  if (runState.outcome !== null) {
    return runState;
  }
  const isPinSkippedNow = runState.mode === 'free' && Boolean(isSqueezing) && !isPinPulled && !runState.isPinOut;
  const isPinOut = runState.isPinOut || Boolean(isPinPulled) || isPinSkippedNow;
  const isDischarging = isPinOut && Boolean(isSqueezing);

  const tickNumber = runState.elapsedTickCount + 1;
  const dischargePoint = isDischarging ? aimPoint : null;
  const dischargeSamples = advanceDischargeSamples(runState.dischargeSamples, tickNumber, dischargePoint);
  const aim = AIM_FACTOR_BY_ZONE[getAimZone(dischargePoint, runState.intensity)];
  const coverage = isDischarging ? calculateCoverage(dischargeSamples) : 0;
  const intensityChange = calculateIntensityChange(runState, { isDischarging, aim, coverage });

  const nextState = {
    ...runState,
    intensity: roundToDecimals(runState.intensity + intensityChange, INTENSITY_DECIMAL_COUNT),
    elapsedTickCount: tickNumber,
    dischargeTickCount: runState.dischargeTickCount + (isDischarging ? 1 : 0),
    firstDischargeIntensity: runState.firstDischargeIntensity ?? (isDischarging ? runState.intensity : null),
    isPinOut,
    isPinSkipped: runState.isPinSkipped || isPinSkippedNow,
    isDischarging,
    dischargeSamples,
    aimTotal: runState.aimTotal + aim,
    coverageTotal: runState.coverageTotal + coverage,
  };
  const endReason = findEndReason(nextState);
  return endReason === null ? nextState : endRunState(nextState, endReason);
}

/** Returns the five scoring factors. `aim` and `coverage` are means over the discharging ticks, and 0 with none. */
export function getRunFactors(runState) {
  const { dischargeTickCount } = runState;
  const roundFactor = (value) => roundToDecimals(value, FACTOR_DECIMAL_COUNT);
  const getMeanPerTick = (total) => (dischargeTickCount === 0 ? 0 : total / dischargeTickCount);
  return {
    compat: roundFactor(runState.compatibilityFactor),
    aim: roundFactor(getMeanPerTick(runState.aimTotal)),
    coverage: roundFactor(getMeanPerTick(runState.coverageTotal)),
    timeSec: roundFactor(dischargeTickCount / TICKS_PER_SECOND),
    chargeLeft: roundFactor(getChargeRatio(runState)),
  };
}
