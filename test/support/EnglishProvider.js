import { createI18n } from '../../src/modules/localization/createI18n';
import { createFormats } from '../../src/modules/localization/formats';
import { LocalizationContext } from '../../src/modules/localization/useLocalization';

const ENGLISH = { language: 'en', t: createI18n('en').t, ...createFormats('en') };

/** Provides English to a view that is rendered without the app. */
export function EnglishProvider({ children }) {
  return <LocalizationContext value={ENGLISH}>{children}</LocalizationContext>;
}
