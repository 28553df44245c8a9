import { DEFAULT_SETTINGS } from '../../src/modules/settings/settingsSchema';

const RETURNING_LEARNER_SETTINGS = {
  ...DEFAULT_SETTINGS,
  safetyAcknowledgedAt: '2027-01-04T09:00:00.000Z',
  hasSeenControls: true,
  hasSeenViewerHint: true,
};

/** Returns the stored strings of a learner who has seen every first-use screen, with `settings` overriding. */
export function createStoredValues({ settings = {}, attempts = [] } = {}) {
  return {
    settings: JSON.stringify({ ...RETURNING_LEARNER_SETTINGS, ...settings }),
    attempts: JSON.stringify(attempts),
  };
}

export function getStoredAttempts({ storage }) {
  return JSON.parse(storage.getStoredValue('attempts'));
}

export function getStoredSettings(storage) {
  return JSON.parse(storage.getStoredValue('settings'));
}
