import { defineConfig } from '@playwright/test';
import { PHONE } from './e2e/support/phone';
import { findChromium } from './scripts/lib/chromium.mjs';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { ...PHONE, actionTimeout: 20_000, launchOptions: { executablePath: findChromium() } },
});
