import { use } from 'react';
import { I18nContext } from 'react-i18next';

/** Returns 'en' or 'es'. It reads one context, so it is cheap enough for every Text. */
export function useLanguage() {
  return use(I18nContext).i18n.language;
}
