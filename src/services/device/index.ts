import {getLocales} from 'expo-localization';
import {Linking, Platform} from 'react-native';
import {
  getBundleId,
  getModel,
  getSystemName,
  getSystemVersion,
  getUniqueId,
} from 'react-native-device-info';
import {languageOf} from '#contract/common/wording';
import {buildSettings} from './buildSettings';
import type {Device} from './types';

/** Where `npm start` listens. The native projects refuse a release build without `API_URL`. */
const DEVELOPMENT_SERVER = 'http://localhost:3000';

export const apiOrigin: Device['apiOrigin'] =
  buildSettings.apiUrl?.replace(/\/+$/, '') || DEVELOPMENT_SERVER;

export const deviceLanguage: Device['deviceLanguage'] = () =>
  languageOf(getLocales()[0].languageTag);

export const deviceName: Device['deviceName'] = () =>
  `${getModel()}, ${getSystemName()} ${getSystemVersion()}`;

export const installationId: Device['installationId'] = () => getUniqueId();

export const appId: Device['appId'] = () => getBundleId();

export const reloadApp: Device['reloadApp'] = null;

export const updateApp: Device['updateApp'] = (appStoreUrl = 'https://apps.apple.com') =>
  Linking.openURL(
    Platform.OS === 'ios'
      ? appStoreUrl
      : `https://play.google.com/store/apps/details?id=${getBundleId()}`,
  );

export const openSystemSettings: Device['openSystemSettings'] = () => Linking.openSettings();
