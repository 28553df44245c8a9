import { createPersistentStore } from '../storage/createPersistentStore';
import { MAX_ATTEMPT_COUNT, sanitizeAttempts } from './attemptSchema';

function prependAttempt(attempts, attempt) {
  const isDuplicate = attempts.some(({ id }) => id === attempt.id);
  return isDuplicate ? attempts : [attempt, ...attempts.slice(0, MAX_ATTEMPT_COUNT - 1)];
}

export function createHistoryStore(storage) {
  const store = createPersistentStore({ storage, key: 'attempts', sanitizeValue: sanitizeAttempts });
  let lastDebrief = null;

  /** Adds `attempt` in memory at once, unless its id is already there. `debriefTrace` is never stored. */
  function saveAttempt(attempt, debriefTrace = null) {
    if (lastDebrief?.attemptId !== attempt.id) {
      lastDebrief = { attemptId: attempt.id, debriefTrace };
    }
    return store.updateValue((attempts) => prependAttempt(attempts, attempt));
  }

  /** Returns null unless `attemptId` is the last attempt saved since launch. */
  function getDebriefTrace(attemptId) {
    return lastDebrief?.attemptId === attemptId ? lastDebrief.debriefTrace : null;
  }

  return {
    getSnapshot: store.getSnapshot,
    subscribe: store.subscribe,
    loadHistory: store.loadValue,
    saveAttempt,
    getDebriefTrace,
    retrySave: store.saveValue,
    clearHistory: store.removeValue,
  };
}
