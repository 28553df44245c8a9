import { MIN_PASSING_AIM } from './scoring';

export const MAX_RECOMMENDATION_COUNT = 3;

/** `aim` and `coverage` at or above this value get no recommendation. */
const MIN_STRONG_FACTOR = 0.8;

function getSafetyRecommendations(scenario, decisions) {
  const isUnsafeIntervention = decisions.intervened && !scenario.safe;
  return [
    isUnsafeIntervention && (scenario.exitBlocked ? 'leaveIfExitBlocked' : 'leaveIfSpreading'),
    !decisions.alarm && 'raiseAlarm',
    !decisions.exitChecked && 'checkExit',
  ].filter(Boolean);
}

function findWeakestFactorRecommendation({ compat, aim, coverage, timeSec }) {
  // Advice on technique would suggest that an unrated or dangerous agent can work, so compat takes precedence.
  if (compat < 1) {
    return 'matchAgent';
  }
  if (timeSec === 0 || Math.min(aim, coverage) >= MIN_STRONG_FACTOR) {
    return null;
  }
  return aim < MIN_PASSING_AIM || aim <= coverage ? 'aimAtBase' : 'sweepFullWidth';
}

function getRunRecommendations(run) {
  const hasNeverDischarged = run.factors.timeSec === 0 && run.endReason !== 'learnerLeft';
  return [findWeakestFactorRecommendation(run.factors), (run.isPinSkipped || hasNeverDischarged) && 'pullPin'].filter(
    Boolean,
  );
}

/** Returns the recommendations for an attempt with no safety miss and no weak factor. */
function getFollowUpRecommendations(scenario, run) {
  if (run === null) {
    return scenario.exitBlocked ? ['useAnotherExit', 'stayOut'] : ['stayOut'];
  }
  if (run.outcome === 'extinguished') {
    return run.model.agentId === 'wetChemical'
      ? ['emptyAndRecharge', 'backAway', 'watchForReignition']
      : ['backAway', 'watchForReignition', 'recharge'];
  }
  return run.endReason === 'learnerLeft' ? ['stayOut'] : ['startSooner'];
}

/** Returns one to MAX_RECOMMENDATION_COUNT ids, most important first. `run` is null where no simulation ran. */
export function selectRecommendations({ scenario, decisions, run }) {
  const correctionIds = [
    ...getSafetyRecommendations(scenario, decisions),
    ...(run === null ? [] : getRunRecommendations(run)),
  ];
  return correctionIds.length > 0
    ? correctionIds.slice(0, MAX_RECOMMENDATION_COUNT)
    : getFollowUpRecommendations(scenario, run);
}
