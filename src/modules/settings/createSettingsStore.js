import { createPersistentStore } from '../storage/createPersistentStore';
import { sanitizeSettings } from './settingsSchema';

export function createSettingsStore(storage) {
  const store = createPersistentStore({ storage, key: 'settings', sanitizeValue: sanitizeSettings });

  return {
    getSnapshot: store.getSnapshot,
    subscribe: store.subscribe,
    loadSettings: store.loadValue,
    updateSettings: (changes) => store.updateValue((settings) => ({ ...settings, ...changes })),
    retrySave: store.saveValue,
    deleteSettings: store.removeValue,
  };
}
