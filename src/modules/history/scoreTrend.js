import { calculateMean } from '../../utils/numbers';
import { isWithdrawal } from '../scoring/attemptStatus';
import { filterAttempts, getAttemptCategory } from './attemptFilters';

export const MAX_TREND_LENGTH = 12;

/**
 * Returns `{ category, attempts, averageScore }` for the category of the newest scored attempt, with that category's
 * last MAX_TREND_LENGTH attempts oldest first, or null if nothing is scored. A withdrawal is scored out of 30 and is
 * neither a pass nor a failure, so it is left out.
 */
export function getScoreTrend(attempts) {
  const scoredAttempts = attempts.filter((attempt) => !isWithdrawal(attempt) && getAttemptCategory(attempt) !== null);
  if (scoredAttempts.length === 0) {
    return null;
  }
  const category = getAttemptCategory(scoredAttempts[0]);
  const trendAttempts = filterAttempts(scoredAttempts, category).slice(0, MAX_TREND_LENGTH).reverse();
  const averageScore = Math.round(calculateMean(trendAttempts.map(({ score }) => score)));
  return { category, attempts: trendAttempts, averageScore };
}
