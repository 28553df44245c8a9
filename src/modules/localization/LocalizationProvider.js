import { useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useSettings } from '../settings/useSettings';
import { createI18n } from './createI18n';

/** Provides the i18next instance of the stored language. A change re-renders every consumer in one commit. */
export function LocalizationProvider({ children }) {
  const { language } = useSettings().settings;
  const i18n = useMemo(() => createI18n(language), [language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
