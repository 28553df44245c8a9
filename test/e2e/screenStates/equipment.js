import { getComponentName, openViewer, waitUntilSettled } from '../../support/viewerStage';

async function tapAndWait(app, name, role) {
  await app.tapControl(name, role);
  await waitUntilSettled(app);
}

async function openProcedure(app, modelId) {
  await openViewer(app, modelId);
  await app.tapControl(app.t('equipment.viewer.passSteps'));
  await app.getControl(app.t('equipment.procedure.precautions'), 'heading').waitFor();
}

export const equipmentStates = {
  async grid(app) {
    await app.open();
    await app.tapControl(app.t('common.tabs.Equipment'), 'tab');
    await app.getControl(app.t('equipment.compare.title')).waitFor();
  },
  viewerFirstUse: (app) => openViewer(app, 'abc10lb', { hasSeenViewerHint: false }),
  viewer: (app) => openViewer(app, 'carbonDioxide10lb'),
  async noGauge(app) {
    await openViewer(app, 'carbonDioxide10lb');
    await app.tapControl(app.t('equipment.noGauge.open'));
  },
  async partSheet(app) {
    await openViewer(app, 'carbonDioxide10lb');
    await tapAndWait(app, getComponentName(app, 'carbonDioxide10lb', 'horn'));
  },
  async smallPartSheet(app) {
    await openViewer(app, 'abc10lb');
    await tapAndWait(app, getComponentName(app, 'abc10lb', 'gauge'));
  },
  async exploded(app) {
    await openViewer(app, 'abc10lb');
    await tapAndWait(app, app.t('equipment.viewer.exploded'), 'switch');
  },
  async internalPartSheet(app) {
    await openViewer(app, 'carbonDioxide10lb');
    await tapAndWait(app, getComponentName(app, 'carbonDioxide10lb', 'valve'));
  },
  passSteps: (app) => openProcedure(app, 'wetChemical6l'),
  specialistSteps: (app) => openProcedure(app, 'dryPowder30lb'),
};
