import {defineConfig} from '@playwright/test';
import {CHROMIUM} from './e2e/support/browser.ts';

export default defineConfig({
  testDir: 'e2e',
  workers: 2,
  timeout: 120_000,
  expect: {timeout: 10_000},
  forbidOnly: true,
  reporter: 'list',
  use: {launchOptions: CHROMIUM, actionTimeout: 15_000},
});
