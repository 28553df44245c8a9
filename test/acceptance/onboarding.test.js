import { screen } from '@testing-library/react-native';
import { createMemoryStorage } from '../../dev/createMemoryStorage';
import { pressControl, relaunchApp, renderApp } from '../support/renderApp';

const renderFreshInstall = () => renderApp({ services: { storage: createMemoryStorage() } });

describe('acceptance check 1', () => {
  test('a fresh install shows the safety notice and no Home tab', async () => {
    await renderFreshInstall();
    expect(screen.getByRole('heading', { name: 'Before you start' })).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).toBeNull();
  });

  test('"I understand" opens Home', async () => {
    await renderFreshInstall();
    await pressControl('I understand');
    expect(screen.getAllByRole('tab')).toHaveLength(4);
  });
});

test.each([
  /Never use real fire or discharge a real extinguisher/,
  /raise the alarm, get everyone out and call the fire department first/,
  /only if you are trained, you have the right extinguisher, conditions are safe and your way out is clear/,
  /does not certify your competence/,
  /does not replace supervised training, site procedures or the instructions on a real extinguisher/,
  /Classes vary by region, and your local rules apply/,
])('the safety notice states %s', async (expectedStatement) => {
  await renderFreshInstall();
  expect(screen.getByText(expectedStatement)).toBeOnTheScreen();
});

test('the language choice translates the notice at once', async () => {
  await renderFreshInstall();
  await pressControl('Español', 'radio');
  expect(screen.getByRole('button', { name: 'Entiendo' })).toBeOnTheScreen();
});

test('the notice is not shown again after a relaunch', async () => {
  const services = await renderFreshInstall();
  await pressControl('I understand');
  await relaunchApp(services);
  expect(screen.getByRole('tab', { name: 'Learn' })).toBeOnTheScreen();
});

test('choosing a language without acknowledging leaves Home blocked after a relaunch', async () => {
  const services = await renderFreshInstall();
  await pressControl('Español', 'radio');
  await relaunchApp(services);
  expect(screen.getByRole('heading', { name: 'Antes de empezar' })).toBeOnTheScreen();
});
