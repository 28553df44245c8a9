import { createContext, use } from 'react';

export const LocalizationContext = createContext(null);

/** Returns `language`, `t` for interface strings, `localize` for a catalog `{ en, es }` text, and the formats. */
export function useLocalization() {
  return use(LocalizationContext);
}
