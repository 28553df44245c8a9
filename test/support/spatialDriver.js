// Drives spatial practice in the whole app, in English, against the fake session.
import { act } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createFakeSpatialSession } from '../../dev/spatial/createFakeSpatialSession';
import { prepareRun } from './practiceDriver';
import { advanceTime, pressControl, renderApp } from './renderApp';

const DEFAULT_RUN = { mode: 'guided', scenarioId: 'officeSmall1', modelId: 'water9l', environment: 'spatial' };
/** Long enough for the fake to report a change, and for the app to react to it. */
const FRAME_DELAY_MS = 100;
const CAMERA_MOVEMENT_MS = 900;

/** Renders the app, goes to the first step of spatial set-up, and resolves to the services. */
export async function openSpatialSetup({ session, run, ...renderOptions } = {}) {
  const spatialSession = createFakeSpatialSession({
    permissionStatus: 'granted',
    surfaceDelayMs: 0,
    isHandheld: false,
    ...session,
  });
  const services = await renderApp({ ...renderOptions, services: { spatialSession } });
  await prepareRun({ ...DEFAULT_RUN, ...run });
  return services;
}

/** Goes on until tracking has started, and by default has found the floor. */
export async function startTracking(options) {
  const services = await openSpatialSetup(options);
  await pressControl('My space is clear');
  await advanceTime(FRAME_DELAY_MS);
  return services;
}

/** Goes on until the fire is on the floor at the view's center, 2.75 m ahead. */
export async function placeFire(options) {
  const services = await startTracking(options);
  await pressControl('Place it in the ring');
  await advanceTime(FRAME_DELAY_MS);
  return services;
}

export async function startSpatialRun(options) {
  const services = await placeFire(options);
  await pressControl('Stay here and continue');
  await pressControl('Start');
  await advanceTime(FRAME_DELAY_MS);
  return services;
}

export async function tapView(screenPoint) {
  await act(async () => fireGestureHandler(getByGestureTestId('placementTap'), [screenPoint]));
  await advanceTime(FRAME_DELAY_MS);
}

export async function changeSession({ spatialSession }, changes) {
  await act(async () => spatialSession.setState(changes));
  await advanceTime(FRAME_DELAY_MS);
}

export async function moveCamera({ spatialSession }, movement) {
  spatialSession.moveCamera(movement);
  await advanceTime(CAMERA_MOVEMENT_MS);
}

/** Returns the view that holds the camera: 'CameraPreview', 'TrackingView' or null. */
export function getActiveViewName({ spatialSession }) {
  return spatialSession.getState().activeViewName;
}
