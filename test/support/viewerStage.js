// Drives the Viewer in the preview. `app` is the driver from createPreviewApp.js.
import { expect } from '@playwright/test';
import { getModel } from '../../src/modules/catalog/catalog';

export async function openViewer(app, modelId, settings = { hasSeenViewerHint: true }) {
  const model = getModel(modelId);
  await app.open({ settings });
  await app.tapControl(app.t('common.tabs.Equipment'), 'tab');
  await app.getControl(new RegExp(`^${app.localize(model.name)}`)).tap();
  await expect(app.page.getByTestId(/^frame-/)).toHaveCount(model.frameCount);
  await app.page
    .getByTestId('model-canvas')
    .locator('img')
    .evaluateAll((images) => Promise.all(images.map((image) => image.decode())));
  await waitUntilSettled(app);
}

export function getComponentName(app, modelId, componentId) {
  return app.localize(getModel(modelId).components.find(({ id }) => id === componentId).name);
}

export function getHotspotCenter(app, componentId) {
  return app.getCenter(app.page.getByTestId(`hotspot-${componentId}`));
}

/** Resolves once no inline style in the workspace has changed for `frameCount` animation frames. */
export function waitUntilSettled({ page }, frameCount = 20) {
  return page.getByTestId('viewer-workspace').evaluate(async (workspace, requiredFrameCount) => {
    let unchangedFrameCount = 0;
    const observer = new MutationObserver(() => (unchangedFrameCount = 0));
    observer.observe(workspace, { subtree: true, attributeFilter: ['style'] });
    while (unchangedFrameCount++ < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
  }, frameCount);
}
