import {languageOf} from '#contract/common/wording';
import type {Device} from './types';

const INSTALLATION_KEY = 'installationId';

// Browsers claim to be their ancestors too, so the more specific names come first.
const BROWSERS = {
  Edg: 'Edge',
  OPR: 'Opera',
  Firefox: 'Firefox',
  Chrome: 'Chrome',
  Safari: 'Safari',
};
const SYSTEMS = {
  Android: 'Android',
  iPhone: 'iOS',
  iPad: 'iPadOS',
  Windows: 'Windows',
  Macintosh: 'macOS',
  Linux: 'Linux',
};

function nameAmong(names: Record<string, string>): string | undefined {
  return Object.entries(names).find(([mark]) => navigator.userAgent.includes(mark))?.[1];
}

export const apiOrigin: Device['apiOrigin'] = '';

export const deviceLanguage: Device['deviceLanguage'] = () => languageOf(navigator.language);

export const deviceName: Device['deviceName'] = () =>
  [nameAmong(BROWSERS), nameAmong(SYSTEMS)].filter(Boolean).join(', ');

export const installationId: Device['installationId'] = async () => {
  const id = localStorage.getItem(INSTALLATION_KEY) ?? crypto.randomUUID();
  localStorage.setItem(INSTALLATION_KEY, id);
  return id;
};

export const appId: Device['appId'] = () => null;

/** Until its successor has taken over, the service worker answers a reload with the stored app. */
async function replaceStoredApp(): Promise<void> {
  const registration = await navigator.serviceWorker?.getRegistration();
  await registration?.update();
  const next = registration?.installing ?? registration?.waiting;
  while (next && next.state !== 'activated' && next.state !== 'redundant') {
    await new Promise(changed => next.addEventListener('statechange', changed, {once: true}));
  }
}

export const updateApp: Device['updateApp'] = async () => {
  await replaceStoredApp().catch(() => {});
  location.reload();
};

export const reloadApp: Device['reloadApp'] = () => void updateApp();

export const openSystemSettings: Device['openSystemSettings'] = null;
