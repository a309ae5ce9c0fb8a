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

export const reloadApp: Device['reloadApp'] = () => location.reload();

export const openSystemSettings: Device['openSystemSettings'] = null;
