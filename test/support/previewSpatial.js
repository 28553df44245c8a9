// Drives spatial practice in the preview, in either language, against the fake session.
import { BASE_ZONE } from '../../src/modules/simulation/aimZones';
import { prepareRun, tapAnswers } from './previewPractice';

const DEFAULT_RUN = { mode: 'guided', scenarioId: 'officeSmall1', modelId: 'abc10lb', environment: 'spatial' };

export function changeSession({ page }, changes) {
  return page.evaluate((stateChanges) => globalThis.fakeSpatialSession.setState(stateChanges), changes);
}

export function moveCamera({ page }, movement) {
  return page.evaluate((cameraMovement) => globalThis.fakeSpatialSession.moveCamera(cameraMovement), movement);
}

/** Opens the app and goes to the first step of spatial set-up. */
export async function openSpatialSetup(app, { session, settings, run } = {}) {
  await app.open({ settings });
  await changeSession(app, { permissionStatus: 'granted', surfaceDelayMs: 0, ...session });
  await prepareRun(app, { ...DEFAULT_RUN, ...run });
}

export async function startTracking(app, options) {
  await openSpatialSetup(app, options);
  await tapAnswers(app, ['spatial.clearSpace.confirm']);
}

/** Goes on until the fire is on the floor at the view's center, 2.75 m ahead. */
export async function placeFire(app, options) {
  await startTracking(app, options);
  await tapAnswers(app, ['spatial.placing.placeAtCenter']);
  await app.getControl(app.t('spatial.distance.startAnyway')).waitFor();
}

/** From a fire that placeFire has placed: walks to 2 m from it, looks at it and starts the run. */
export async function approachAndStart(app) {
  await moveCamera(app, { forwardMeters: 0.7, pitchDegrees: 2 });
  await tapAnswers(app, ['spatial.distance.start', 'practice.briefing.start']);
}

/** Returns the anchored fire's fuel center and width in points, measured from the base zone that Guided mode draws. */
export async function measureFire({ page }) {
  const origin = page.getByTestId('baseZone');
  const { x, y } = await origin.evaluate((element) => element.getBoundingClientRect().toJSON());
  const outline = await origin.locator('div').first().boundingBox();
  return { x, y, width: outline.width / (2 * BASE_ZONE.halfWidth) };
}
