import { randomUUID } from 'node:crypto';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { createMemoryStorage } from '../../dev/createMemoryStorage';
import { fakeTimer } from '../../dev/fakeTimer';
import { createFakeSpatialSession } from '../../dev/spatial/createFakeSpatialSession';
import { createStoredValues } from './storedValues';

jest.useFakeTimers({ now: new Date('2027-01-10T15:00:00') });

function createTestServices(storedValues) {
  return {
    storage: createMemoryStorage(storedValues),
    timer: fakeTimer,
    images: { loadImages: jest.fn(async (sources) => sources), releaseImages: jest.fn() },
    system: {
      createId: randomUUID,
      getCurrentDate: () => new Date(),
      getAppVersion: () => '1.0.0',
      openUrl: jest.fn(async () => {}),
    },
    haptics: { triggerFeedback: jest.fn() },
    spatialSession: createFakeSpatialSession(),
  };
}

/** Advances the fake clock by `durationMs`, and settles the promises and renders that follow. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Renders the whole app for a returning learner with `settings` and `attempts` stored, and resolves to its services.
 * `services` replaces single fakes; pass an empty `storage` for a fresh install.
 */
export async function renderApp({ settings, attempts, services: serviceOverrides, wrapper } = {}) {
  const services = { ...createTestServices(createStoredValues({ settings, attempts })), ...serviceOverrides };
  render(<App services={services} />, { wrapper });
  await advanceTime(0);
  await advanceTime(50);
  return services;
}

/** Unmounts the app and renders it again on the same storage. */
export async function relaunchApp({ storage }) {
  screen.unmount();
  return renderApp({ services: { storage } });
}

/** Presses the control that has `role` and the accessible `name` (a string or a RegExp). */
export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export function getHeading(name) {
  return screen.getByRole('heading', { name });
}
