import {googlePlayNotification} from '#contract/billing/endpoints';
import type {StorePlatform} from '#contract/billing/products';
import {pathOf} from '#contract/common/endpoint';
import type {Deps, Provider} from '../../services/deps.ts';
import {StoreOutage} from '../../services/stores/errors.ts';
import type {AppStore, GooglePlay, Stores} from '../../services/stores/types.ts';
import {appStoreSettings, googlePlaySettings, testerSettings} from './settings.ts';

async function openAppStore(deps: Deps): Promise<AppStore | undefined> {
  const settings = deps.use(appStoreSettings);
  if (!settings) return undefined;
  const {connectAppStore} = await import('../../services/appStore/appStore.ts');
  return connectAppStore({
    bundleId: settings.APPLE_BUNDLE_ID,
    appAppleId: settings.APPLE_APP_ID,
    issuerId: settings.APPLE_ISSUER_ID,
    keyId: settings.APPLE_KEY_ID,
    privateKey: settings.APPLE_KEY_FILE,
    rootCertificates: settings.APPLE_ROOT_CERTIFICATE_FILES,
  });
}

async function openGooglePlay(deps: Deps): Promise<GooglePlay | undefined> {
  const settings = deps.use(googlePlaySettings);
  if (!settings) return undefined;
  const {connectGooglePlay} = await import('../../services/googlePlay/googlePlay.ts');
  return connectGooglePlay({
    packageName: settings.GOOGLE_PLAY_PACKAGE,
    serviceAccountKey: settings.GOOGLE_PLAY_KEY_FILE,
    pushServiceAccount: settings.GOOGLE_PLAY_PUSH_ACCOUNT,
    pushAudience: deps.settings.publicUrl + pathOf(googlePlayNotification),
  });
}

/** The vendors' libraries are large, so each is loaded only when its store is configured. */
export const stores: Provider<Promise<Stores>> = async deps => ({
  ios: await openAppStore(deps),
  android: await openGooglePlay(deps),
  isTester: email => deps.use(testerSettings).STORE_TESTER_EMAILS.includes(email),
});

/** A store without settings counts as down: the buyer has paid, so the app must keep asking. */
export async function storeFor(
  deps: Deps,
  platform: StorePlatform,
): Promise<AppStore | GooglePlay> {
  const store = (await deps.use(stores))[platform];
  if (!store) throw new StoreOutage(`The ${platform} store`, 'not configured');
  return store;
}
