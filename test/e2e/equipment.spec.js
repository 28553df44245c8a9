import { models } from '../../src/modules/catalog/catalog';
import { expect, test } from '../support/previewTest';
import { getComponentName, getHotspotCenter, openViewer, waitUntilSettled } from '../support/viewerStage';

const STAGE_CENTER = { x: 195, y: 420 };

function getVisibleFrameIds({ page }) {
  return page
    .getByTestId(/^frame-/)
    .evaluateAll((frames) =>
      frames.filter((frame) => frame.style.opacity === '1').map((frame) => frame.dataset.testid),
    );
}

function getBox({ page }, testId) {
  return page.getByTestId(testId).boundingBox();
}

function getSheetHeading({ page }) {
  return page.getByTestId('part-sheet-header').getByRole('heading');
}

async function tapHotspot(app, componentId) {
  const { x, y } = await getHotspotCenter(app, componentId);
  await app.page.touchscreen.tap(x, y);
}

async function toggleExploded(app) {
  await app.tapControl('Exploded', 'switch');
  await waitUntilSettled(app);
}

async function pinchAbout(app, { x, y }, startRadius, endRadius) {
  await app.dragFingers(
    [1, -1].map((side) => ({ from: { x, y: y + side * startRadius }, to: { x, y: y + side * endRadius } })),
    24,
  );
  await waitUntilSettled(app);
}

async function doubleTap(app, point) {
  // All four events are queued at once, so that a slow machine cannot stretch the interval between the taps.
  const queueTap = () => [app.dispatchTouch('touchStart', [{ id: 0, ...point }]), app.dispatchTouch('touchEnd', [])];
  await Promise.all([...queueTap(), ...queueTap()]);
  await waitUntilSettled(app);
}

test('acceptance check 4: a full turn plays all 36 frames, the horn opens its sheet, and the parts separate', async ({
  app,
}) => {
  await openViewer(app, 'carbonDioxide10lb');

  const playedFrameIds = new Set();
  await app.dispatchTouch('touchStart', [{ id: 0, x: 30, y: STAGE_CENTER.y }]);
  for (let x = 34; x <= 342; x += 4) {
    await app.dispatchTouch('touchMove', [{ id: 0, x, y: STAGE_CENTER.y }]);
    await waitUntilSettled(app, 1);
    const visibleFrameIds = await getVisibleFrameIds(app);
    expect(visibleFrameIds).toHaveLength(1);
    playedFrameIds.add(visibleFrameIds[0]);
  }
  await app.dispatchTouch('touchEnd', []);
  await waitUntilSettled(app);
  expect(playedFrameIds.size).toBe(36);

  await tapHotspot(app, 'horn');
  await expect(getSheetHeading(app)).toHaveText('Horn');

  await toggleExploded(app);
  const [lever, valve, cylinder, siphonTube] = await Promise.all(
    ['lever', 'valve', 'cylinder', 'siphonTube'].map((id) => getBox(app, `layer-${id}`)),
  );
  expect(lever.y + lever.height).toBeLessThan(valve.y);
  expect(valve.y + valve.height).toBeLessThan(cylinder.y);
  expect(siphonTube.x).toBeGreaterThan(cylinder.x + cylinder.width);
});

test('a pinch zooms no further than three times', async ({ app }) => {
  await openViewer(app, 'abc10lb');
  const initialBox = await getBox(app, 'model-canvas');
  await pinchAbout(app, STAGE_CENTER, 12, 220);
  expect((await getBox(app, 'model-canvas')).height / initialBox.height).toBeCloseTo(3);
});

test('a pinch keeps the part between the fingers in place', async ({ app }) => {
  await openViewer(app, 'abc10lb');
  const initialCenter = await getHotspotCenter(app, 'cylinder');
  await pinchAbout(app, initialCenter, 30, 110);
  const center = await getHotspotCenter(app, 'cylinder');
  expect(Math.hypot(center.x - initialCenter.x, center.y - initialCenter.y)).toBeLessThan(12);
});

test('a double tap zooms in, and another zooms out', async ({ app }) => {
  await openViewer(app, 'abc10lb');
  const initialBox = await getBox(app, 'model-canvas');
  await doubleTap(app, STAGE_CENTER);
  expect((await getBox(app, 'model-canvas')).height / initialBox.height).toBeCloseTo(2.5);
  await doubleTap(app, STAGE_CENTER);
  expect(await getBox(app, 'model-canvas')).toEqual(initialBox);
});

test('a drag pans the zoomed model instead of turning it', async ({ app }) => {
  await openViewer(app, 'abc10lb');
  await doubleTap(app, STAGE_CENTER);
  const initialBox = await getBox(app, 'model-canvas');
  await app.dragFingers([{ from: STAGE_CENTER, to: { x: STAGE_CENTER.x + 100, y: STAGE_CENTER.y + 100 } }]);
  await waitUntilSettled(app);
  expect((await getBox(app, 'model-canvas')).x - initialBox.x).toBeGreaterThan(70);
  expect(await getVisibleFrameIds(app)).toEqual(['frame-0']);
});

test('dragging the sheet down closes it', async ({ app }) => {
  await openViewer(app, 'abc10lb');
  await app.tapControl('Pin');
  await waitUntilSettled(app);
  const from = await app.getCenter(getSheetHeading(app));
  await app.dragFingers([{ from, to: { x: from.x, y: from.y + 220 } }]);
  await expect(getSheetHeading(app)).toBeHidden();
});

test('the grid requests the thumbnails and no image of the Viewer', async ({ app, page }) => {
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  await app.open();
  await app.tapControl('Equipment', 'tab');
  await app.getControl('Compare agents').scrollIntoViewIfNeeded();
  await expect.poll(() => new Set(requestedUrls.filter((url) => url.includes('/thumbnail.'))).size).toBe(7);
  expect(requestedUrls.filter((url) => /frame_|zoom_|layer_|outline_/.test(url))).toEqual([]);
});

test('leaving the Viewer unmounts its frames', async ({ app, page }) => {
  await openViewer(app, 'abc10lb');
  await app.tapControl('Back');
  await expect(page.getByTestId(/frame-/)).toHaveCount(0);
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 }, reducedMotion: 'reduce' });

  test('text that overflows the sheet scrolls', async ({ app, page }) => {
    await openViewer(app, 'abc10lb');
    await app.tapControl('Gauge');
    await waitUntilSettled(app);
    const from = await app.getCenter(page.getByText(/^Shows the pressure/));
    await app.dragFingers([{ from, to: { x: from.x, y: from.y - 120 } }]);
    await expect(page.getByText(/The needle is in the green/)).toBeInViewport({ ratio: 0.99 });
  });

  for (const { id: modelId, components } of models) {
    test(`the sheet covers no selected part of ${modelId}`, async ({ app, page }) => {
      await openViewer(app, modelId);
      await app.tapControl('Pin');
      for (const { id } of components) {
        await expect(getSheetHeading(app)).toHaveText(getComponentName(app, modelId, id));
        await waitUntilSettled(app, 8);
        const [outline, workspace, sheet] = await Promise.all(
          [`outline-${id}`, 'viewer-workspace', 'part-sheet-header'].map((testId) => getBox(app, testId)),
        );
        expect(outline.y).toBeGreaterThan(workspace.y - 4);
        expect(outline.y + outline.height).toBeLessThan(sheet.y);
        await page.getByRole('button', { name: 'Next part' }).tap();
      }
    });
  }
});
