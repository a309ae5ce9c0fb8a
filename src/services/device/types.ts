import type {Language} from '#contract/common/wording';

export interface Device {
  /** The server's address without a trailing slash. Empty on the web, which the server serves. */
  apiOrigin: string;
  deviceLanguage(): Language;
  /** For the list of signed-in devices: a model or a browser, never the owner's name for it. */
  deviceName(): string;
  installationId(): Promise<string>;
  /** The bundle id or package name. A browser has none. */
  appId(): string | null;
  /** Fetches the newest web app. Null on a phone, which holds all of its code. */
  reloadApp: (() => void) | null;
  /** Opens the app's page in the phone's store, or in a browser loads the newest web app. */
  updateApp(appStoreUrl?: string): Promise<void>;
  /** Null in a browser, where a page cannot open them. */
  openSystemSettings: (() => Promise<void>) | null;
}
