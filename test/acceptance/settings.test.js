import { screen } from '@testing-library/react-native';
import { createMemoryStorage } from '../../dev/createMemoryStorage';
import { advanceTime, pressControl, relaunchApp, renderApp } from '../support/renderApp';
import { buildPracticeAttempt, buildPracticeAttempts } from '../support/storedAttempts';
import { createStoredValues, getStoredSettings } from '../support/storedValues';

async function openSettings(options) {
  const services = await renderApp(options);
  await pressControl('Settings');
  return services;
}

async function deleteAllData() {
  await pressControl('Delete all data');
  await pressControl('Delete everything');
}

describe('a language change', () => {
  test('leaves the learner in Settings', async () => {
    await openSettings();
    await pressControl('Español', 'radio');
    expect(screen.getByRole('heading', { name: 'Ajustes' })).toBeOnTheScreen();
  });

  test('keeps the History tab and its filter, and translates old attempts and dates', async () => {
    const startedAt = new Date('2026-03-10T12:00').toISOString();
    await renderApp({ attempts: [buildPracticeAttempt({ startedAt })] });
    await pressControl('History', 'tab');
    await pressControl('Guided', 'radio');
    await pressControl('Settings');

    await pressControl('Español', 'radio');
    await pressControl('Atrás');

    expect(screen.getByRole('radio', { name: 'Guiada' })).toBeChecked();
    expect(screen.getByText('Fuego apagado')).toBeOnTheScreen();
    expect(screen.getByText('10 de marzo de 2026')).toBeOnTheScreen();
  });

  test('is still in effect after a relaunch', async () => {
    const services = await openSettings();
    await pressControl('Español', 'radio');
    await relaunchApp(services);
    expect(screen.getByRole('tab', { name: 'Aprender' })).toBeOnTheScreen();
  });
});

test.each([
  ['Assisted aiming', 'assistedAim', false],
  ['One-finger control', 'oneFingerControl', true],
  ['Haptics', 'haptics', false],
  ['Hand tracking', 'handTracking', true],
])('the switch "%s" stores %s as %s', async (title, settingName, expectedValue) => {
  const { storage } = await openSettings();
  const previousSettings = getStoredSettings(storage);

  await pressControl(title, 'switch');

  expect(screen.getByRole('switch', { name: title, checked: expectedValue })).toBeOnTheScreen();
  expect(getStoredSettings(storage)).toEqual({ ...previousSettings, [settingName]: expectedValue });
});

test('a failed save is reported until "Try again" stores the change', async () => {
  const { storage } = await openSettings();
  storage.setFailing('setItem');
  await pressControl('Haptics', 'switch');
  expect(screen.getByText(/Your settings could not be saved/)).toBeOnTheScreen();

  storage.setFailing('setItem', false);
  await pressControl('Try again');

  expect(screen.queryByText(/Your settings could not be saved/)).toBeNull();
  expect(getStoredSettings(storage).haptics).toBe(false);
});

test('the safety notice does not flash while the settings are being read', async () => {
  const storage = createMemoryStorage(createStoredValues());
  storage.setInterceptor(() => new Promise((resolve) => setTimeout(resolve, 500)));
  await renderApp({ services: { storage } });
  expect(screen.queryByRole('button')).toBeNull();

  await advanceTime(500);

  expect(screen.getByRole('tab', { name: 'Learn' })).toBeOnTheScreen();
});

test('Settings shows the version', async () => {
  await openSettings();
  expect(screen.getByText('Emberwise version 1.0.0')).toBeOnTheScreen();
});

test('the safety notice can be read again', async () => {
  await openSettings();
  await pressControl('Safety notice');
  expect(screen.getByText(/Never use real fire/)).toBeOnTheScreen();
});

describe('"Delete all data"', () => {
  test('removes both keys and returns to the safety notice', async () => {
    const { storage } = await openSettings({ attempts: buildPracticeAttempts(3) });

    await deleteAllData();

    expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
    expect([storage.getStoredValue('attempts'), storage.getStoredValue('settings')]).toEqual([null, null]);
  });

  test('leaves an empty History after the notice is accepted again', async () => {
    await openSettings({ attempts: buildPracticeAttempts(3) });
    await deleteAllData();

    await pressControl('I understand');
    await pressControl('History', 'tab');

    expect(screen.getByText('No sessions yet — try a practice run.')).toBeOnTheScreen();
  });

  test('deletes nothing when it is canceled', async () => {
    const { storage } = await openSettings({ attempts: buildPracticeAttempts(3) });
    await pressControl('Delete all data');
    await pressControl('Cancel');
    expect(JSON.parse(storage.getStoredValue('attempts'))).toHaveLength(3);
  });

  test('reports a removal that fails', async () => {
    const { storage } = await openSettings();
    storage.setFailing('removeItem');
    await deleteAllData();
    expect(screen.getByText(/Some data could not be deleted/)).toBeOnTheScreen();
  });
});

describe('the privacy page', () => {
  test("has Google's ARCore notice", async () => {
    await openSettings();
    await pressControl('Privacy');
    expect(
      screen.getByText(/Google Play Services for AR \(ARCore\), which is provided by Google and governed by/),
    ).toBeOnTheScreen();
  });

  test.each([
    ['Google Play Services for AR', 'https://play.google.com/store/apps/details?id=com.google.ar.core'],
    ['Google Privacy Policy', 'https://policies.google.com/privacy'],
    ['Google Terms of Service', 'https://policies.google.com/terms'],
  ])('links to %s', async (linkName, expectedUrl) => {
    const { system } = await openSettings();
    await pressControl('Privacy');
    await pressControl(linkName, 'link');
    expect(system.openUrl.mock.calls).toEqual([[expectedUrl]]);
  });

  test('shows the address of a link that cannot be opened', async () => {
    const { system } = await openSettings();
    system.openUrl.mockRejectedValue(new Error('No browser is installed'));
    await pressControl('Privacy');
    await pressControl('Google Privacy Policy', 'link');
    expect(screen.getByText('https://policies.google.com/privacy')).toBeOnTheScreen();
  });
});

test.each([
  ['Barlow', /SIL Open Font License/],
  ['Phosphor Icons', /Copyright \(c\) \d+ Phosphor Icons/],
  ['@babel/runtime', /Permission is hereby granted/],
])('the license of %s can be read in the app', async (name, expectedText) => {
  await openSettings();
  await pressControl('Licenses');
  await pressControl(name);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
