import {serveForParent} from '../../../bench/support/serveForParent.ts';
import {stores} from '../../src/features/billing/index.ts';
import {override} from '../../src/services/deps.ts';
import {appStoreAt} from '../stand-ins/appStore.ts';
import {firebaseOn} from '../stand-ins/firebase.ts';
import {googlePlayAt} from '../stand-ins/googlePlay.ts';

// These vendors' addresses are fixed in their libraries, so no setting can point them elsewhere.
const {appleUrl, appleRoot, googleUrl, pushPort} = JSON.parse(process.env.STAND_INS!);

const standInStores = override(stores, async deps => ({
  ...(await stores(deps)),
  ios: appStoreAt(appleUrl, Buffer.from(appleRoot, 'base64')),
  android: googlePlayAt(googleUrl),
}));

await serveForParent([firebaseOn(pushPort), {overrides: [standInStores]}]);
