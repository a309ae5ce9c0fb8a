/** The `version` of package.json, which a phone's bundle does not hold. A test keeps them equal. */
export const RELEASE: string = '0.1.0';

/** The app names its release in this header. A request without it is served. */
export const APP_VERSION_HEADER = 'x-app-version';
/** Comes with `update_required`, since an iPhone cannot work out its app's page by itself. */
export const APP_STORE_HEADER = 'x-app-store-url';

export const RELEASE_PATTERN = /^\d{1,6}\.\d{1,6}\.\d{1,6}$/;

export function isOlder(release: string, than: string): boolean {
  return release.localeCompare(than, 'en', {numeric: true}) < 0;
}
