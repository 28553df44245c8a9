import { createInstance } from 'i18next';
import { translations } from './translations';

/** Returns an i18next instance that is fixed to `language` and ready at once. */
export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: translations[language] } },
    initAsync: false,
    // React renders strings as text, so HTML escaping would only corrupt them.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
