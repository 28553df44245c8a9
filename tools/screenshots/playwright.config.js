import { defineConfig } from '@playwright/test';
import { BROWSER_OPTIONS } from '../../test/support/browserOptions';

const OPTIONS_BY_DEVICE_NAME = {
  small: { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } },
  phone: { viewport: { width: 390, height: 844 } },
  tablet: { viewport: { width: 820, height: 1180 }, safeAreaInsets: { top: 24, bottom: 20 } },
  largeText: { viewport: { width: 390, height: 844 }, fontScale: 2 },
};

export default defineConfig({
  testMatch: 'screenshots.spec.js',
  outputDir: '../../test-results/screenshots',
  timeout: 120_000,
  fullyParallel: true,
  workers: '50%',
  reporter: 'dot',
  use: { ...BROWSER_OPTIONS, deviceScaleFactor: Number(process.env.PIXEL_RATIO ?? 1) },
  projects: Object.entries(OPTIONS_BY_DEVICE_NAME).flatMap(([deviceName, options]) =>
    ['en', 'es'].map((language) => ({ name: `${deviceName}-${language}`, use: { ...options, language } })),
  ),
});
