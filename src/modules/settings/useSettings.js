import { use, useSyncExternalStore } from 'react';

import { SettingsContext } from './SettingsContext';

/** The returned functions keep their identity, never reject, and resolve to whether storage was updated. */
export function useSettings() {
  const { subscribe, getSnapshot, updateSettings, retrySave, deleteSettings } = use(SettingsContext);
  const { value: settings, hasWriteFailed } = useSyncExternalStore(subscribe, getSnapshot);

  return { settings, hasWriteFailed, updateSettings, retrySave, deleteSettings };
}
