import { screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AccessibilityInfo } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { createFakeSpatialSession } from '../../dev/spatial/createFakeSpatialSession';
import { pressAndroidBack, setAppState } from '../support/deviceEvents';
import { openSetup } from '../support/practiceDriver';
import { advanceTime, getHeading, pressControl, renderApp } from '../support/renderApp';
import {
  changeSession,
  getActiveViewName,
  moveCamera,
  openSpatialSetup,
  placeFire,
  startTracking,
  tapView,
} from '../support/spatialDriver';

const UNDETERMINED = { permissionStatus: 'undetermined' };
const DENIED = { permissionStatus: 'denied' };
const NO_SURFACE = { surfaceDelayMs: null };
const TIMEOUT_MESSAGE = 'Move slowly and point at a flat, well-lit floor';
const MISS_MESSAGE = /not on a tracked surface/;
// In the 320 x 640 test frame: the wall, and the floor 2 m ahead.
const WALL_POINT = { x: 160, y: 40 };
const NEAR_FLOOR_POINT = { x: 160, y: 392 };

const getOpacity = (element) => getAnimatedStyle(element).opacity;

describe('acceptance check 10', () => {
  test('with the camera permission denied, a spatial run shows an explanation and both options', async () => {
    await openSpatialSetup({ session: DENIED });
    expect(screen.getByText(/Spatial practice needs the camera to find your floor/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use on-screen scene' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  test('"Use on-screen scene" continues to the briefing', async () => {
    await openSpatialSetup({ session: DENIED });
    await pressControl('Use on-screen scene');
    expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  });

  test('"Open Settings" opens the system settings', async () => {
    const { spatialSession } = await openSpatialSetup({ session: DENIED });
    await pressControl('Open Settings');
    expect(spatialSession.getState().openSettingsCount).toBe(1);
  });
});

test('Spatial is not offered on an unsupported device', async () => {
  await renderApp({ services: { spatialSession: createFakeSpatialSession({ isWorldTrackingSupported: false }) } });
  await openSetup('free');
  expect(screen.queryByRole('radio', { name: 'Spatial' })).toBeNull();
});

describe('the camera permission', () => {
  test('is explained before it is requested', async () => {
    const { spatialSession } = await openSpatialSetup({ session: UNDETERMINED });
    expect(screen.getByText(/uses the camera to find your floor/)).toBeOnTheScreen();
    expect(spatialSession.getState().permissionRequestCount).toBe(0);
  });

  test('once granted, leads to the live view with the no-real-fire warning', async () => {
    const services = await openSpatialSetup({ session: UNDETERMINED });
    await pressControl('Continue');
    expect(screen.getByText(/Never use real fire/)).toBeOnTheScreen();
    expect(getActiveViewName(services)).toBe('CameraPreview');
  });

  test('once refused, leads to the denied page', async () => {
    await openSpatialSetup({ session: { ...UNDETERMINED, permissionResponse: 'denied' } });
    await pressControl('Continue');
    expect(getHeading('Camera access is off')).toBeOnTheScreen();
  });

  test('is read again on return from the system settings', async () => {
    const services = await openSpatialSetup({ session: DENIED });
    await setAppState('background');
    await changeSession(services, { permissionStatus: 'granted' });
    await setAppState('active');
    expect(getHeading('Clear some space')).toBeOnTheScreen();
  });

  test('says so when the system settings do not open', async () => {
    const { spatialSession } = await openSpatialSetup({ session: DENIED });
    jest.spyOn(spatialSession, 'openSystemSettings').mockRejectedValue(new Error('No activity found'));
    await pressControl('Open Settings');
    expect(screen.getByText(/Settings did not open/)).toBeOnTheScreen();
  });

  test('offers a retry when the request fails', async () => {
    const { spatialSession } = await openSpatialSetup({ session: UNDETERMINED });
    jest.spyOn(spatialSession, 'requestPermission').mockRejectedValue(new Error('No activity found'));
    await pressControl('Continue');
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

describe("Google's notice", () => {
  const session = { isGoogleArService: true };

  test('comes before the camera opens on Android', async () => {
    const services = await openSpatialSetup({ session });
    expect(getHeading('Before you start')).toBeOnTheScreen();
    expect(getActiveViewName(services)).toBeNull();
  });

  test('is recorded as seen when the learner continues', async () => {
    const { storage } = await openSpatialSetup({ session });
    await pressControl('Continue');
    expect(JSON.parse(storage.getStoredValue('settings')).hasSeenArNotice).toBe(true);
  });

  test('is not shown again', async () => {
    await openSpatialSetup({ session, settings: { hasSeenArNotice: true } });
    expect(getHeading('Clear some space')).toBeOnTheScreen();
  });
});

describe('the surface search', () => {
  test('times out after 15 s and not before', async () => {
    await startTracking({ session: NO_SURFACE });
    await advanceTime(14800);
    expect(screen.queryByText(TIMEOUT_MESSAGE)).toBeNull();
    await advanceTime(200);
    expect(screen.getByText(TIMEOUT_MESSAGE)).toBeOnTheScreen();
  });

  test('a retry gives another 15 s', async () => {
    await startTracking({ session: NO_SURFACE });
    await advanceTime(15000);
    await pressControl('Try again');
    await advanceTime(14000);
    expect(getHeading('Looking for the floor')).toBeOnTheScreen();
  });

  test('the timeout offers the on-screen scene', async () => {
    await startTracking({ session: NO_SURFACE });
    await advanceTime(15000);
    await pressControl('Use on-screen scene');
    expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  });

  test('does not time out in the background', async () => {
    await startTracking({ session: NO_SURFACE });
    await setAppState('background');
    await advanceTime(20000);
    await setAppState('active');
    expect(getHeading('Looking for the floor')).toBeOnTheScreen();
  });

  test('gives the reason for limited tracking', async () => {
    await startTracking({ session: { ...NO_SURFACE, trackingState: 'limited', trackingReason: 'insufficientLight' } });
    expect(screen.getByText('It is too dark here. Turn on a light.')).toBeOnTheScreen();
  });

  test('draws a found surface as 24 dots', async () => {
    await startTracking();
    await advanceTime(100);
    const dots = screen.getAllByTestId('surfaceDot', { includeHiddenElements: true });
    expect(dots.filter((dot) => getOpacity(dot) > 0)).toHaveLength(24);
  });
});

describe('placing the fire', () => {
  test('a tap on the floor anchors it there', async () => {
    await startTracking();
    await tapView(NEAR_FLOOR_POINT);
    await advanceTime(100);
    expect(screen.getByText(/You are about 7 ft \(2 m\) from the fire/)).toBeOnTheScreen();
  });

  test('a tap that misses says so', async () => {
    await startTracking();
    await tapView(WALL_POINT);
    expect(screen.getByText(MISS_MESSAGE)).toBeOnTheScreen();
  });

  test('the message about a miss goes away', async () => {
    await startTracking();
    await tapView(WALL_POINT);
    await advanceTime(5000);
    expect(screen.queryByText(MISS_MESSAGE)).toBeNull();
  });

  test('another tap moves it', async () => {
    await placeFire();
    expect(getHeading('Move a little closer')).toBeOnTheScreen();
    await tapView(NEAR_FLOOR_POINT);
    expect(getHeading('Stay right here')).toBeOnTheScreen();
  });

  test.each([
    [0.75, 'Stay right here'],
    [1.5, 'Look behind you, then step back'],
  ])('after walking %f m toward it the guidance is "%s"', async (forwardMeters, expectedTitle) => {
    await moveCamera(await placeFire(), { forwardMeters });
    expect(getHeading(expectedTitle)).toBeOnTheScreen();
  });

  test('the guidance uses the range of a short-range extinguisher', async () => {
    await placeFire({ run: { scenarioId: 'shopSmall1', modelId: 'dryPowder30lb' } });
    expect(screen.getByText(/Stand about 6 ft \(1\.8 m\)/)).toBeOnTheScreen();
  });

  test('a change of guidance is announced to the screen reader', async () => {
    await moveCamera(await placeFire(), { forwardMeters: 0.75 });
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^Stay right here/),
    );
  });

  test('an arrow appears when it leaves the view', async () => {
    const services = await placeFire();
    await advanceTime(100);
    const arrow = screen.getByTestId('outOfViewArrow', { includeHiddenElements: true });
    expect(getOpacity(arrow)).toBe(0);
    await moveCamera(services, { yawDegrees: 60 });
    expect(getOpacity(arrow)).toBe(1);
  });

  test('lost tracking replaces the guidance', async () => {
    await changeSession(await placeFire(), { trackingState: 'lost' });
    expect(getHeading('Tracking lost')).toBeOnTheScreen();
  });

  test('camera poses cause no React render', async () => {
    const onRender = jest.fn();
    const wrapper = ({ children }) => (
      <Profiler id="app" onRender={onRender}>
        {children}
      </Profiler>
    );
    const services = await placeFire({ wrapper });
    await advanceTime(100);
    const [dot] = screen.getAllByTestId('surfaceDot', { includeHiddenElements: true });
    const initialTransform = getAnimatedStyle(dot).transform;
    onRender.mockClear();

    await moveCamera(services, { yawDegrees: 40, rightMeters: 0.3 });
    expect(getAnimatedStyle(dot).transform).not.toEqual(initialTransform);
    expect(onRender).not.toHaveBeenCalled();
  });
});

describe('a camera error', () => {
  test.each([
    ['in the preview', openSpatialSetup],
    ['while tracking', placeFire],
  ])('%s offers the on-screen scene', async (_, openStep) => {
    await changeSession(await openStep(), { cameraErrorCode: 'cameraUnavailable' });
    expect(getHeading('The camera is not available')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use on-screen scene' })).toBeOnTheScreen();
  });

  test('can be retried', async () => {
    const services = await openSpatialSetup({ session: { cameraErrorCode: 'cameraUnavailable' } });
    await changeSession(services, { cameraErrorCode: null });
    await pressControl('Try again');
    expect(getActiveViewName(services)).toBe('CameraPreview');
  });
});

describe('the camera', () => {
  test('passes from the preview to tracking', async () => {
    expect(getActiveViewName(await startTracking())).toBe('TrackingView');
  });

  test('is released on switching to the on-screen scene', async () => {
    const services = await openSpatialSetup();
    await pressControl('Use on-screen scene');
    expect(getActiveViewName(services)).toBeNull();
  });

  test.each([
    ['the close button', () => pressControl('Close')],
    ['Android back', pressAndroidBack],
  ])('is released on quitting with %s', async (_, requestQuit) => {
    const services = await placeFire();
    await requestQuit();
    await pressControl('Quit');
    expect(getActiveViewName(services)).toBeNull();
  });
});
