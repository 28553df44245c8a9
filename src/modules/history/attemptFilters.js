export const PRACTICE_MODES = ['guided', 'free', 'assessment'];

/** A category is a practice mode, or 'exercise'. Scores are comparable only within one category. */
const ATTEMPT_CATEGORIES = [...PRACTICE_MODES, 'exercise'];

/** Returns an entry of ATTEMPT_CATEGORIES, or null for a type or mode that this release does not know. */
export function getAttemptCategory({ type, mode }) {
  const category = type === 'practice' ? mode : type;
  return ATTEMPT_CATEGORIES.includes(category) ? category : null;
}

/** `filter` is 'all' or an entry of ATTEMPT_CATEGORIES. */
export function filterAttempts(attempts, filter) {
  return filter === 'all' ? attempts : attempts.filter((attempt) => getAttemptCategory(attempt) === filter);
}
