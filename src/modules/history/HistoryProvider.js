import { useEffect, useState } from 'react';

import { useServices } from '../../services/ServicesContext';
import { createHistoryStore } from './createHistoryStore';
import { HistoryContext } from './HistoryContext';

const LOAD_DELAY_MS = 20;

/** Renders `children` at once and reads the attempts afterward, so that the first screen never waits for them. */
export function HistoryProvider({ children }) {
  const { storage } = useServices();
  const [store] = useState(() => createHistoryStore(storage));

  useEffect(() => {
    // A timeout lets the first screen draw before a long history is parsed.
    const timeoutId = setTimeout(store.loadHistory, LOAD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [store]);

  return <HistoryContext value={store}>{children}</HistoryContext>;
}
