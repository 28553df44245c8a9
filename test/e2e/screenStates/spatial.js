import { aimAndSqueeze, tapAnswers } from '../../support/previewPractice';
import {
  approachAndStart,
  changeSession,
  measureFire,
  moveCamera,
  openSpatialSetup,
  placeFire,
  startTracking,
} from '../../support/previewSpatial';

const NO_SURFACE = { session: { surfaceDelayMs: null } };

const waitForText = (app, key) => app.page.getByText(app.t(key), { exact: true }).waitFor({ timeout: 40_000 });

async function startRun(app, options) {
  await placeFire(app, options);
  await approachAndStart(app);
}

export const spatialStates = {
  async permission(app) {
    await openSpatialSetup(app, { session: { permissionStatus: 'undetermined' } });
    await waitForText(app, 'spatial.permission.title');
  },

  async permissionDenied(app) {
    await openSpatialSetup(app, { session: { permissionStatus: 'denied' } });
    await waitForText(app, 'spatial.permissionDenied.title');
  },

  async arNotice(app) {
    await openSpatialSetup(app, { session: { isGoogleArService: true } });
    await waitForText(app, 'spatial.arNotice.title');
  },

  async cameraFailed(app) {
    await openSpatialSetup(app, { session: { cameraErrorCode: 'cameraUnavailable' } });
    await waitForText(app, 'spatial.cameraFailed.title');
  },

  async clearSpace(app) {
    await openSpatialSetup(app);
    await waitForText(app, 'spatial.clearSpace.title');
  },

  async scanning(app) {
    await startTracking(app, NO_SURFACE);
    await waitForText(app, 'spatial.scanning.title');
  },

  async surfaceTimeout(app) {
    await startTracking(app, NO_SURFACE);
    await waitForText(app, 'spatial.surfaceTimeout.title');
  },

  async placementMissed(app) {
    await startTracking(app);
    await waitForText(app, 'spatial.placing.title');
    const { width, height } = app.page.viewportSize();
    await app.page.touchscreen.tap(width / 2, height * 0.2);
    await waitForText(app, 'spatial.placing.missed');
  },

  async tooFar(app) {
    await placeFire(app, { run: { scenarioId: 'garageSmall1', modelId: 'foam9l' } });
  },

  async inRange(app) {
    await placeFire(app, { settings: { handTracking: true } });
    await moveCamera(app, { forwardMeters: 0.7, pitchDegrees: -7 });
    await waitForText(app, 'spatial.distance.inRange.title');
  },

  async tooCloseAndOutOfView(app) {
    await placeFire(app);
    await moveCamera(app, { forwardMeters: 1.2, yawDegrees: 45 });
    await waitForText(app, 'spatial.distance.tooClose.title');
  },

  async setupTrackingLost(app) {
    await placeFire(app);
    await changeSession(app, { trackingState: 'lost' });
    await waitForText(app, 'spatial.interruptions.trackingLost.title');
  },

  async spraying(app) {
    await startRun(app);
    await tapAnswers(app, ['practice.controls.pull']);
    const sweep = await aimAndSqueeze(app, await measureFire(app));
    await sweep((elapsedMs) => elapsedMs > 1500);
  },

  async trackingLost(app) {
    await startRun(app);
    await changeSession(app, { trackingState: 'lost' });
    await waitForText(app, 'spatial.interruptions.trackingLost.title');
  },

  async trackingRestored(app) {
    await spatialStates.trackingLost(app);
    await changeSession(app, { trackingState: 'tracking' });
    await waitForText(app, 'spatial.interruptions.trackingRestored.title');
  },

  async cameraStopped(app) {
    await startRun(app);
    await changeSession(app, { cameraErrorCode: 'sessionFailed' });
    await waitForText(app, 'spatial.interruptions.cameraFailed.title');
  },
};
