import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../settings/useSettings';
import { createI18n } from './createI18n';
import { createFormats } from './formats';
import { LocalizationContext } from './useLocalization';

const FORMAT_PRELOAD_DELAY_MS = 1000;

/**
 * Provides the stored language; a change re-renders every consumer in one commit. It calls useTranslation once for the
 * whole tree, because that hook costs much more per component than reading a context.
 */
export function LocalizationProvider({ children }) {
  const { language } = useSettings().settings;
  const i18n = useMemo(() => createI18n(language), [language]);
  const { t } = useTranslation(undefined, { i18n });
  const localization = useMemo(
    () => ({ t, language, localize: (localizedText) => localizedText[language], ...createFormats(language) }),
    [t, language],
  );

  // The first use of Intl loads locale data, which would delay the first screen that shows a number or a time.
  useEffect(() => {
    const timeoutId = setTimeout(() => {
      localization.formatNumber(0);
      localization.formatTime(0);
    }, FORMAT_PRELOAD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [localization]);

  return <LocalizationContext value={localization}>{children}</LocalizationContext>;
}
