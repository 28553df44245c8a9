import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { setAppState } from '../support/deviceEvents';
import { pressSqueeze, sweepUntilResult } from '../support/practiceDriver';
import { advanceTime, getHeading, pressControl } from '../support/renderApp';
import { changeSession, getActiveViewName, moveCamera, startSpatialRun } from '../support/spatialDriver';
import { getStoredAttempts } from '../support/storedValues';

const TRACKING_LOST = { trackingState: 'lost' };
const TRACKING_RESTORED = { trackingState: 'tracking' };
const HAND_TRACKING_ON = { settings: { handTracking: true } };
const OPEN_HAND = { x: 0.5, y: 0.45 };
const PINCHING_HAND = { ...OPEN_HAND, isPinching: true };
/** The center of the 320 x 640 test frame, where the fire is placed. */
const CENTER_X = 160;

const isSqueezing = () => screen.queryByRole('button', { name: 'Release' }) !== null;
const getReticleX = () => getAnimatedStyle(screen.getByTestId('reticle')).transform[0].translateX;

/** Starts a run and discharges for 2 s, which leaves 23 s of charge. */
async function startDischargingRun(options) {
  const services = await startSpatialRun(options);
  await pressControl('Pull the pin');
  await pressSqueeze();
  await advanceTime(2000);
  return services;
}

async function startUnpinnedRun(options) {
  const services = await startSpatialRun(options);
  await pressControl('Pull the pin');
  return services;
}

test('a swept fire is extinguished and saved as a spatial attempt', async () => {
  const services = await startSpatialRun({ run: { modelId: 'abc10lb' } });
  await sweepUntilResult();
  expect(getStoredAttempts(services)).toMatchObject([{ environment: 'spatial', outcome: 'extinguished' }]);
});

test('the camera is released when Result opens', async () => {
  const services = await startSpatialRun();
  await pressControl('Get out');
  await advanceTime(100);
  expect(getActiveViewName(services)).toBeNull();
});

test('the aim stays on the anchored fire when the camera moves', async () => {
  const services = await startSpatialRun();
  await moveCamera(services, { rightMeters: 0.3 });
  // The anchor is 3.08 m along the view axis, and the focal length is 512 points.
  expect(getReticleX()).toBeCloseTo(CENTER_X - (0.3 * 512) / 3.08, 0);
});

describe('lost tracking', () => {
  test('stops the clock', async () => {
    await changeSession(await startDischargingRun(), TRACKING_LOST);
    await advanceTime(5000);
    expect(getHeading('Tracking lost')).toBeOnTheScreen();
    expect(screen.getByText('0:02')).toBeOnTheScreen();
  });

  test('disables Resume', async () => {
    await changeSession(await startSpatialRun(), TRACKING_LOST);
    expect(screen.getByRole('button', { name: 'Resume' })).toBeDisabled();
  });

  test('resumes on a tap once tracking returns', async () => {
    const services = await startDischargingRun();
    await changeSession(services, TRACKING_LOST);
    await changeSession(services, TRACKING_RESTORED);
    await advanceTime(3000);
    await pressControl('Resume');
    await advanceTime(1000);
    expect(screen.getByText('0:03')).toBeOnTheScreen();
  });

  test('continues in the on-screen scene with the charge and time kept', async () => {
    await changeSession(await startDischargingRun(), TRACKING_LOST);
    await pressControl('Use on-screen scene');
    await pressControl('Resume');
    await advanceTime(1000);
    expect(screen.getByText('23 s')).toBeOnTheScreen();
    expect(screen.getByText('0:03')).toBeOnTheScreen();
  });

  test('returns the fire to the center in the on-screen scene', async () => {
    const services = await startSpatialRun();
    await moveCamera(services, { yawDegrees: 90 });
    await changeSession(services, TRACKING_LOST);
    await pressControl('Use on-screen scene');
    await pressControl('Resume');
    await advanceTime(100);
    expect(getReticleX()).toBe(CENTER_X);
  });

  test('is assumed when poses stop without an event', async () => {
    await changeSession(await startSpatialRun(), { isCameraFrozen: true });
    await advanceTime(1500);
    expect(getHeading('Tracking lost')).toBeOnTheScreen();
  });
});

describe('the background', () => {
  test('releases the camera', async () => {
    const services = await startSpatialRun();
    await setAppState('background');
    expect(getActiveViewName(services)).toBeNull();
  });

  test('pauses the run, which resumes on the same anchor', async () => {
    await startDischargingRun();
    await setAppState('background');
    await advanceTime(5000);
    await setAppState('active');
    await advanceTime(100);
    await pressControl('Resume');
    await advanceTime(2000);
    expect(screen.getByText('0:04')).toBeOnTheScreen();
    expect(getReticleX()).toBeCloseTo(CENTER_X);
  });
});

test('a camera error pauses the run and offers only the on-screen scene', async () => {
  await changeSession(await startSpatialRun(), { cameraErrorCode: 'sessionFailed' });
  expect(getHeading('The camera stopped')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Resume' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Use on-screen scene' })).toBeEnabled();
});

describe('hand tracking', () => {
  test('a pinch squeezes', async () => {
    await changeSession(await startUnpinnedRun(HAND_TRACKING_ON), { hand: PINCHING_HAND });
    expect(isSqueezing()).toBe(true);
  });

  test.each([
    ['an open hand', OPEN_HAND],
    ['a lost hand', null],
  ])('%s releases the squeeze', async (_, hand) => {
    const services = await startUnpinnedRun(HAND_TRACKING_ON);
    await changeSession(services, { hand: PINCHING_HAND });
    await changeSession(services, { hand });
    expect(isSqueezing()).toBe(false);
  });

  test('the palm aims', async () => {
    await changeSession(await startUnpinnedRun(HAND_TRACKING_ON), { hand: { ...OPEN_HAND, x: 0.6 } });
    expect(getReticleX()).toBeCloseTo(0.6 * 320);
  });

  test('an open hand does not release a touch', async () => {
    await changeSession(await startDischargingRun(HAND_TRACKING_ON), { hand: OPEN_HAND });
    expect(isSqueezing()).toBe(true);
  });

  test('a pinch does nothing while the setting is off', async () => {
    await changeSession(await startUnpinnedRun(), { hand: PINCHING_HAND });
    expect(isSqueezing()).toBe(false);
  });

  test('where it is unavailable, touch works with no message', async () => {
    await startDischargingRun({ ...HAND_TRACKING_ON, session: { isHandTrackingSupported: false } });
    expect(isSqueezing()).toBe(true);
    expect(screen.queryByText(/hand/i)).toBeNull();
  });
});
