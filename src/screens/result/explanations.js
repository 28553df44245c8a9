import { isWithdrawal } from '../../modules/scoring/attemptStatus';
import { getDecisionPoints, getUnmetPassRequirements } from '../../modules/scoring/scoring';
import { END_REASONS } from '../../modules/simulation/simulation';
import { calculateSum } from '../../utils/numbers';

// These functions return ids of strings. Any field of a stored attempt may be absent or hold an unknown id, and
// `scenario` is undefined where the catalog lacks it.

const SAFE_RUN_OUTCOMES = ['extinguished', 'notExtinguished', 'escalated'];

function findResponseExplanationId(attempt, scenario) {
  if (scenario && isWithdrawal(attempt)) {
    if (scenario.safe) {
      return 'withdrewSafe';
    }
    return scenario.exitBlocked ? 'withdrewExitBlocked' : 'withdrewSpreading';
  }
  if (scenario && attempt.outcome === 'criticalError') {
    return scenario.exitBlocked ? 'foughtExitBlocked' : 'foughtSpreading';
  }
  return null;
}

function findEndExplanationId({ outcome, endReason }) {
  if (outcome === 'criticalError' && endReason === 'extinguished') {
    return 'extinguishedUnsafe';
  }
  return END_REASONS.includes(endReason) ? endReason : null;
}

/** Returns the opening paragraphs of "What happened". */
export function getExplanationIds(attempt, scenario) {
  return [findResponseExplanationId(attempt, scenario), findEndExplanationId(attempt)].filter(Boolean);
}

export function getTotalPoints({ decisions, agentChoice, technique, outcome }) {
  return calculateSum([decisions, agentChoice, technique, outcome].map((points) => points ?? 0));
}

/** Returns the unmet pass requirements of an assessment, or of a run in any mode whose score they limited. */
export function getMissingRequirementIds(attempt) {
  const { mode, outcome, decisions, factors, score, scoreBreakdown } = attempt;
  if (!SAFE_RUN_OUTCOMES.includes(outcome) || !decisions || !factors || !scoreBreakdown) {
    return [];
  }
  if (mode !== 'assessment' && getTotalPoints(scoreBreakdown) <= score) {
    return [];
  }
  // As in the recommendations, aim is not mentioned where no aim could have made the agent work.
  return getUnmetPassRequirements(attempt).filter((requirementId) => requirementId !== 'aim' || factors.compat === 1);
}

function getResponseDecisionId({ intervened }, { isSafe, points }) {
  if (!intervened) {
    return 'withdrew';
  }
  if (!isSafe) {
    return 'foughtUnsafe';
  }
  return points > 0 ? 'fought' : 'foughtUnprepared';
}

/** Returns `{ id, points }` for each of the three decisions, in the order in which they were made. */
export function getDecisionExplanations({ decisions, outcome }) {
  // The outcome records whether an intervention was safe, also for a scenario that the catalog lacks.
  const isSafe = outcome !== 'criticalError';
  const points = getDecisionPoints({ safe: isSafe }, decisions);
  return [
    { id: decisions.alarm ? 'alarmRaised' : 'alarmSkipped', points: points.alarm },
    { id: decisions.exitChecked ? 'exitChecked' : 'exitSkipped', points: points.exit },
    { id: getResponseDecisionId(decisions, { isSafe, points: points.response }), points: points.response },
  ];
}
