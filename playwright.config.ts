import { defineConfig } from '@playwright/test';
import { LAUNCH, PHONE } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: { ...PHONE, launchOptions: LAUNCH, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
