import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import {requestCameraAccess} from '../permissions';
import type {PickPhotos, PickResult} from './types';

export type {PhotoSource, PickedPhoto} from './types';

const SCALED_DOWN: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 2048,
  maxHeight: 2048,
  quality: 0.9,
  assetRepresentationMode: 'compatible',
};

function resultOf(response: ImagePickerResponse, limit: number): PickResult {
  if (response.didCancel) return {status: 'cancelled'};
  if (response.errorCode === 'permission') return {status: 'denied'};

  const photos = (response.assets ?? []).flatMap(({uri, type = 'image/jpeg'}) =>
    uri ? [{uri, file: {uri, name: 'photo', type}}] : [],
  );
  // The file chooser of older Android versions ignores the limit.
  return photos.length
    ? {status: 'picked', photos: photos.slice(0, limit)}
    : {status: 'unavailable'};
}

export const pickPhotos: PickPhotos = async (source, {limit = 1} = {}) => {
  if (source === 'library') {
    return resultOf(await launchImageLibrary({...SCALED_DOWN, selectionLimit: limit}), limit);
  }
  // Without access, iOS would open a black viewfinder and report nothing.
  const access = await requestCameraAccess();
  if (access !== 'granted') return {status: access === 'unavailable' ? 'unavailable' : 'denied'};
  return resultOf(await launchCamera({...SCALED_DOWN, cameraType: 'front'}), 1);
};
