import which from 'which';

/** Playwright options for a 390 x 844 touch phone in the installed Chromium. */
export const BROWSER_OPTIONS = {
  launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  actionTimeout: 20_000,
};
