import { useEffect, useState, useSyncExternalStore } from 'react';

import { useServices } from '../../services/ServicesContext';
import { createSettingsStore } from './createSettingsStore';
import { SettingsContext } from './SettingsContext';

/** Renders nothing until the launch read has settled, since the language and the first screen depend on it. */
export function SettingsProvider({ children }) {
  const { storage } = useServices();
  const [store] = useState(() => createSettingsStore(storage));
  const isLoaded = useSyncExternalStore(store.subscribe, () => store.getSnapshot().isLoaded);

  useEffect(() => {
    store.loadSettings();
  }, [store]);

  return isLoaded ? <SettingsContext value={store}>{children}</SettingsContext> : null;
}
