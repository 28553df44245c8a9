import { isBoolean, isDateString, isPlainObject } from '../../utils/validators';

const SETTING_DEFINITIONS = {
  language: { defaultValue: 'en', isValid: (value) => value === 'en' || value === 'es' },
  assistedAim: { defaultValue: true, isValid: isBoolean },
  handTracking: { defaultValue: false, isValid: isBoolean },
  haptics: { defaultValue: true, isValid: isBoolean },
  safetyAcknowledgedAt: { defaultValue: null, isValid: isDateString },
  oneFingerControl: { defaultValue: false, isValid: isBoolean },
  hasSeenControls: { defaultValue: false, isValid: isBoolean },
  hasSeenViewerHint: { defaultValue: false, isValid: isBoolean },
  hasSeenArNotice: { defaultValue: false, isValid: isBoolean },
};

/** Returns complete settings from any JSON value. An invalid setting takes its default, and an unknown one is kept. */
export function sanitizeSettings(json) {
  const settings = isPlainObject(json) ? { ...json } : {};
  for (const [name, { defaultValue, isValid }] of Object.entries(SETTING_DEFINITIONS)) {
    if (!isValid(settings[name])) {
      settings[name] = defaultValue;
    }
  }
  return settings;
}

export const DEFAULT_SETTINGS = sanitizeSettings(null);
