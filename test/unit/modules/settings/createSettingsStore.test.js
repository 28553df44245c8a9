import { createMemoryStorage } from '../../../../dev/createMemoryStorage';
import { createSettingsStore } from '../../../../src/modules/settings/createSettingsStore';
import { DEFAULT_SETTINGS } from '../../../../src/modules/settings/settingsSchema';
import { getStoredSettings } from '../../../support/storedValues';

const storedSettings = {
  ...DEFAULT_SETTINGS,
  language: 'es',
  haptics: false,
  safetyAcknowledgedAt: '2026-03-01T09:00:00.000Z',
};

function createStorageWith(settings) {
  return createMemoryStorage({ settings: JSON.stringify(settings) });
}

async function launchStore(storage) {
  const store = createSettingsStore(storage);
  await store.loadSettings();
  return store;
}

test('a fresh install has the default settings', async () => {
  const store = await launchStore(createMemoryStorage());

  expect(store.getSnapshot().value).toEqual({
    language: 'en',
    assistedAim: true,
    handTracking: false,
    haptics: true,
    safetyAcknowledgedAt: null,
    oneFingerControl: false,
    hasSeenControls: false,
    hasSeenViewerHint: false,
    hasSeenArNotice: false,
  });
});

test('a change is there after a relaunch', async () => {
  const storage = createStorageWith(storedSettings);
  await (await launchStore(storage)).updateSettings({ assistedAim: false });

  expect((await launchStore(storage)).getSnapshot().value).toEqual({ ...storedSettings, assistedAim: false });
});

test.each(['{"language":"e', '', '["es"]', '"es"', '7', 'null'])('the stored text %j gives defaults', async (text) => {
  const store = await launchStore(createMemoryStorage({ settings: text }));

  expect(store.getSnapshot().value).toEqual(DEFAULT_SETTINGS);
});

test.each([
  ['language', 'fr'],
  ['haptics', 'false'],
  ['assistedAim', null],
  ['safetyAcknowledgedAt', true],
  ['safetyAcknowledgedAt', 'yes'],
])('%s of %j resets only itself', async (name, value) => {
  const store = await launchStore(createStorageWith({ ...storedSettings, [name]: value }));

  expect(store.getSnapshot().value).toEqual({ ...storedSettings, [name]: DEFAULT_SETTINGS[name] });
});

test('an unknown setting survives a write', async () => {
  const storage = createStorageWith({ ...storedSettings, soundVolume: 0.5 });

  await (await launchStore(storage)).updateSettings({ haptics: true });

  expect(getStoredSettings(storage).soundVolume).toBe(0.5);
});

test('a change whose write failed is included in the next write', async () => {
  const storage = createStorageWith(storedSettings);
  const store = await launchStore(storage);
  storage.setFailing('setItem', true);
  await store.updateSettings({ language: 'en' });
  storage.setFailing('setItem', false);

  await store.updateSettings({ haptics: true });

  expect(getStoredSettings(storage)).toEqual({ ...storedSettings, language: 'en', haptics: true });
});

test('deleting removes the key and restores the defaults', async () => {
  const storage = createStorageWith(storedSettings);
  const store = await launchStore(storage);

  await store.deleteSettings();

  expect(storage.getStoredValue('settings')).toBeNull();
  expect(store.getSnapshot().value).toEqual(DEFAULT_SETTINGS);
});

describe('after a launch read that throws', () => {
  async function launchWithFailedRead() {
    const storage = createStorageWith(storedSettings);
    storage.setFailing('getItem', true);
    return { storage, store: await launchStore(storage) };
  }

  test('the settings are the defaults and no failure is reported', async () => {
    const { store } = await launchWithFailedRead();

    expect(store.getSnapshot()).toEqual({ value: DEFAULT_SETTINGS, isLoaded: true, hasWriteFailed: false });
  });

  test('a change stays in memory and writes nothing while reads keep failing', async () => {
    const { storage, store } = await launchWithFailedRead();

    await store.updateSettings({ oneFingerControl: true });

    expect(store.getSnapshot().value.oneFingerControl).toBe(true);
    expect(getStoredSettings(storage)).toEqual(storedSettings);
  });

  test('only the settings changed since launch replace stored ones', async () => {
    const { storage, store } = await launchWithFailedRead();
    await store.updateSettings({ oneFingerControl: true });
    storage.setFailing('getItem', false);

    await store.updateSettings({ assistedAim: false });

    expect(getStoredSettings(storage)).toEqual({ ...storedSettings, oneFingerControl: true, assistedAim: false });
  });
});
