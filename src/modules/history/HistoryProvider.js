import { useDeferredValue, useEffect, useState, useSyncExternalStore } from 'react';

import { useServices } from '../../services/ServicesContext';
import { createHistoryStore } from './createHistoryStore';
import { DeferredHistoryContext, HistoryContext } from './HistoryContext';

const LOAD_DELAY_MS = 20;

/** Renders `children` at once and reads the attempts afterward, so that the first screen never waits for them. */
export function HistoryProvider({ children }) {
  const { storage } = useServices();
  const [store] = useState(() => createHistoryStore(storage));
  const deferredSnapshot = useDeferredValue(useSyncExternalStore(store.subscribe, store.getSnapshot));

  useEffect(() => {
    // A timeout lets the first screen draw before a long history is parsed.
    const timeoutId = setTimeout(store.loadHistory, LOAD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [store]);

  return (
    <HistoryContext value={store}>
      <DeferredHistoryContext value={deferredSnapshot}>{children}</DeferredHistoryContext>
    </HistoryContext>
  );
}
