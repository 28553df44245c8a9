import { useEffect, useState } from 'react';

import { useServices } from '../../services/ServicesContext';
import { createHistoryStore } from './createHistoryStore';
import { HistoryContext } from './HistoryContext';

/** Renders `children` at once and reads the attempts afterward, so that the first screen never waits for them. */
export function HistoryProvider({ children }) {
  const { storage } = useServices();
  const [store] = useState(() => createHistoryStore(storage));

  useEffect(() => {
    store.loadHistory();
  }, [store]);

  return <HistoryContext value={store}>{children}</HistoryContext>;
}
