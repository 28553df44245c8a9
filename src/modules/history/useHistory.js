import { use, useSyncExternalStore } from 'react';

import { DeferredHistoryContext, HistoryContext } from './HistoryContext';

function createHistory({ saveAttempt, getDebriefTrace, retrySave, clearHistory }, { value, isLoaded, hasWriteFailed }) {
  return { attempts: value, isLoaded, hasWriteFailed, saveAttempt, getDebriefTrace, retrySave, clearHistory };
}

/**
 * `attempts` is newest first. The returned functions keep their identity. `saveAttempt`, `retrySave` and `clearHistory`
 * never reject, and resolve to whether storage was updated.
 */
export function useHistory() {
  const store = use(HistoryContext);
  return createHistory(store, useSyncExternalStore(store.subscribe, store.getSnapshot));
}

/** As useHistory, but a change arrives in a background render. The Home tabs use it, so that they never delay Result. */
export function useDeferredHistory() {
  return createHistory(use(HistoryContext), use(DeferredHistoryContext));
}
