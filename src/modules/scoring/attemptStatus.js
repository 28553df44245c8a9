import { MAX_SCORE, PASS_SCORE } from './scoring';

const MIN_WARNING_SCORE = 50;

// The tone of these outcomes does not depend on the score. Leaving a fire is never shown as a failure.
const TONE_BY_OUTCOME = new Map([
  ['withdrewCorrectly', 'success'],
  ['notExtinguished', 'warning'],
  ['escalated', 'danger'],
  ['criticalError', 'danger'],
]);

export function isWithdrawal(attempt) {
  return attempt.outcome === 'withdrewCorrectly';
}

export function isAssessmentPassed(attempt) {
  return attempt.mode === 'assessment' && attempt.outcome === 'extinguished' && attempt.score >= PASS_SCORE;
}

/** Returns 'success', 'warning' or 'danger' for `points` out of `maxPoints`. */
export function getPointsTone(points, maxPoints = MAX_SCORE) {
  const percentage = (points * MAX_SCORE) / maxPoints;
  if (percentage >= PASS_SCORE) {
    return 'success';
  }
  return percentage >= MIN_WARNING_SCORE ? 'warning' : 'danger';
}

/** Returns 'success', 'warning' or 'danger'. */
export function getScoreTone(attempt) {
  return TONE_BY_OUTCOME.get(attempt.outcome) ?? getPointsTone(attempt.score);
}
