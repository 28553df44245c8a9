import { sweepUntilEnd } from '../support/previewPractice';
import {
  approachAndStart,
  changeSession,
  measureFire,
  moveCamera,
  openSpatialSetup,
  placeFire,
  startTracking,
} from '../support/previewSpatial';
import { expect, test } from '../support/previewTest';

const STEADY_CAMERA = { session: { isHandheld: false } };
const CAMERA_MOVEMENT_MS = 1500;
const HAND_SAMPLE_INTERVAL_MS = 50;

const expectExtinguished = (app) => expect(app.getControl('Extinguished', 'heading')).toBeVisible({ timeout: 40_000 });

test('a learner allows the camera, places a fire, moves the camera and puts the fire out', async ({ app, page }) => {
  await openSpatialSetup(app, { session: { permissionStatus: 'undetermined', surfaceDelayMs: 1500 } });
  await app.tapControl('Continue');
  await app.tapControl('My space is clear');
  await app.getControl('Place the virtual fire', 'heading').waitFor();
  await page.touchscreen.tap(230, 420);
  await app.getControl('Move a little closer', 'heading').waitFor();
  await moveCamera(app, { forwardMeters: 0.7, yawDegrees: -6 });
  await app.tapControl('Ready');
  await app.tapControl('Start');
  await sweepUntilEnd(app, await measureFire(app));
  await expectExtinguished(app);
});

test('the fire is drawn above the tapped point', async ({ app, page }) => {
  await startTracking(app, STEADY_CAMERA);
  await app.getControl('Place the virtual fire', 'heading').waitFor();
  await page.touchscreen.tap(120, 420);
  await app.tapControl('Stay here and continue');
  await app.tapControl('Start');
  await expect.poll(async () => (await measureFire(app)).x).toBeCloseTo(120, 0);
});

test('the fire shrinks with distance', async ({ app }) => {
  await placeFire(app, STEADY_CAMERA);
  await app.tapControl('Stay here and continue');
  await app.tapControl('Start');
  await expect.poll(async () => (await measureFire(app)).x).toBeCloseTo(195, 0);
  const initialWidth = (await measureFire(app)).width;
  await moveCamera(app, { forwardMeters: -2 });
  // Pitched 27 degrees down, a 2 m step back takes the anchor's depth from 3.08 m to 4.87 m.
  await expect.poll(async () => (await measureFire(app)).width / initialWidth).toBeCloseTo(3.08 / 4.87, 2);
});

test('a pinching hand that sweeps the base puts the fire out', async ({ app, page }) => {
  await placeFire(app, { settings: { handTracking: true } });
  await approachAndStart(app);
  await page.waitForTimeout(CAMERA_MOVEMENT_MS);
  await app.tapControl('Pull the pin');
  const fire = await measureFire(app);
  const { width, height } = page.viewportSize();

  while ((await page.getByTestId('reticle').count()) > 0) {
    const x = fire.x + 0.65 * fire.width * Math.sin(Date.now() / 250);
    await changeSession(app, { hand: { x: x / width, y: fire.y / height, isPinching: true } });
    await page.waitForTimeout(HAND_SAMPLE_INTERVAL_MS);
  }
  await expectExtinguished(app);
});

test('a run that loses tracking is finished in the on-screen scene', async ({ app }) => {
  await placeFire(app);
  await approachAndStart(app);
  await changeSession(app, { trackingState: 'lost' });
  await app.tapControl('Use on-screen scene');
  await app.tapControl('Resume');
  await sweepUntilEnd(app);
  await expectExtinguished(app);
});

test.describe('on a desktop', () => {
  test.use({ viewport: { width: 1280, height: 900 }, isMobile: false, hasTouch: false });

  test('the dev controls change the fake session', async ({ app, page }) => {
    await app.open();
    await page.getByText('Fake spatial session').click();
    await page.getByRole('combobox', { name: 'Tracking' }).selectOption('Lost');
    await page.getByRole('button', { name: 'Turn left' }).click();
    expect(await page.evaluate(() => globalThis.fakeSpatialSession.getState())).toMatchObject({
      trackingState: 'lost',
      camera: { yawDegrees: 10 },
    });
  });
});
