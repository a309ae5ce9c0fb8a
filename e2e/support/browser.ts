import {execSync} from 'node:child_process';
import type {BrowserContextOptions, LaunchOptions} from '@playwright/test';

/** The Chromium on PATH, kept from calling anything but the server under test. */
export const CHROMIUM: LaunchOptions = {
  executablePath: execSync(
    'command -v chromium || command -v chromium-browser || command -v google-chrome',
  )
    .toString()
    .trim(),
  args: ['--disable-background-networking'],
};

export const TABLET = {width: 768, height: 1024};
export const LAPTOP = {width: 1280, height: 800};

export const PHONE: BrowserContextOptions = {
  viewport: {width: 390, height: 844},
  locale: 'en-GB',
  timezoneId: 'Europe/Warsaw',
};
