import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/harness/findChromium';
import { PHONE_VIEWPORT } from './e2e/harness/viewports';

export default defineConfig({
  outputDir: 'artifacts/playwright',
  globalSetup: './e2e/harness/servePreview.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: process.env.PREVIEW_URL,
    actionTimeout: 20_000,
    viewport: PHONE_VIEWPORT,
    locale: 'en',
    timezoneId: 'Europe/Amsterdam',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        '--disable-quic',
        '--disable-sync',
        // Unhinted glyphs have the widths that they have on a phone.
        '--font-render-hinting=none',
        '--disable-lcd-text',
      ],
    },
  },
  projects: [
    { name: 'specs', testDir: 'e2e/specs' },
    { name: 'benchmarks', testDir: 'e2e/benchmarks', testMatch: '*.benchmark.ts' },
    { name: 'screenshots', testDir: 'e2e', testMatch: 'screenshots.ts' },
  ],
});
