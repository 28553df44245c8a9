import { failStorageMethod } from '../../support/storageFailures';

async function openSettings(app) {
  await app.open();
  await app.tapControl(app.t('common.settings'));
  await app.getControl(app.t('settings.deleteAll.open')).waitFor();
}

async function openLicenses(app) {
  await openSettings(app);
  await app.tapControl(app.t('settings.pages.Licenses'));
  await app.getControl(/^Barlow/).waitFor();
}

export const settingsStates = {
  main: openSettings,

  async saveFailed(app) {
    await openSettings(app);
    await failStorageMethod(app.page, 'setItem');
    await app.tapControl(app.t('settings.switches.assistedAim.title'), 'switch');
    await app.page.getByText(app.t('settings.saveFailed')).waitFor();
  },

  async deleteDialog(app) {
    await openSettings(app);
    await app.tapControl(app.t('settings.deleteAll.open'));
    await app.getControl(app.t('settings.deleteAll.confirm')).waitFor();
  },

  async privacy(app) {
    await openSettings(app);
    await app.tapControl(app.t('settings.pages.Privacy'));
    await app.page.getByText(app.t('settings.privacy.title')).waitFor();
  },

  licenses: openLicenses,

  async licenseDetail(app) {
    await openLicenses(app);
    await app.tapControl(/^Barlow/);
    await app.page.getByText(/SIL Open Font License/).waitFor();
  },
};
