import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormats } from './formats';
import { useLanguage } from './useLanguage';

/** Returns `t` for interface strings, `localize` for a catalog `{ en, es }` text, and the format functions. */
export function useLocalization() {
  const { t } = useTranslation();
  const language = useLanguage();
  return useMemo(
    () => ({ t, language, localize: (localizedText) => localizedText[language], ...createFormats(language) }),
    [t, language],
  );
}
