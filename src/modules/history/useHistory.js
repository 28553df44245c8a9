import { use, useSyncExternalStore } from 'react';

import { HistoryContext } from './HistoryContext';

/**
 * `attempts` is newest first. The returned functions keep their identity. `saveAttempt`, `retrySave` and `clearHistory`
 * never reject, and resolve to whether storage was updated.
 */
export function useHistory() {
  const { subscribe, getSnapshot, saveAttempt, getDebriefTrace, retrySave, clearHistory } = use(HistoryContext);
  const { value: attempts, isLoaded, hasWriteFailed } = useSyncExternalStore(subscribe, getSnapshot);

  return { attempts, isLoaded, hasWriteFailed, saveAttempt, getDebriefTrace, retrySave, clearHistory };
}
