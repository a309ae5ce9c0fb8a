import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import {requestCameraAccess} from '../permissions';
import {eraseLeftFiles, leftFiles, leftFileUri, nameIn} from './leftFiles';
import type {Forgetting, Keeping, PickPhotos, PickResult} from './types';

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

  const assets = response.assets ?? [];
  // For a photo that it could not load, such as one in iCloud while offline, iOS names a missing file.
  const photos = assets.flatMap(({uri, type = 'image/jpeg', width, fileSize}) =>
    uri && (width !== 0 || fileSize) ? [{uri, file: {uri, name: 'photo', type}}] : [],
  );
  if (photos.length === 0) return {status: 'unavailable'};
  // The file chooser of older Android versions ignores the limit.
  return {
    status: 'picked',
    photos: photos.slice(0, limit),
    incomplete: photos.length < assets.length,
  };
}

/** Android also leaves a full-size copy of each photo, which its answer does not name. */
async function pick(
  launch: () => Promise<ImagePickerResponse>,
  limit: number,
): Promise<PickResult> {
  const earlier = leftFiles();
  const result = resultOf(await launch(), limit);
  const picked = result.status === 'picked' ? result.photos.map(({uri}) => nameIn(uri)) : [];
  eraseLeftFiles(name => !earlier.includes(name) && !picked.includes(name));
  return result;
}

export const pickPhotos: PickPhotos = async (source, {limit = 1} = {}) => {
  if (source === 'library') {
    return pick(() => launchImageLibrary({...SCALED_DOWN, selectionLimit: limit}), limit);
  }
  // Without access, iOS would open a black viewfinder and report nothing.
  const access = await requestCameraAccess();
  if (access !== 'granted') return {status: access === 'unavailable' ? 'unavailable' : 'denied'};
  return pick(() => launchCamera({...SCALED_DOWN, cameraType: 'front'}), 1);
};

export const forgetPicked: Forgetting['forgetPicked'] = ({uri}) =>
  eraseLeftFiles(name => name === nameIn(uri));

export const forgetAllPicked: Forgetting['forgetAllPicked'] = () => eraseLeftFiles(() => true);

/** The picker's copy is a file already. */
export const keepPicked: Keeping['keepPicked'] = () => {};

export const recallPicked: Keeping['recallPicked'] = async picked => {
  const uri = leftFileUri(nameIn(picked));
  // The server tells a file's format by its content.
  return uri ? {uri, file: {uri, name: 'photo', type: 'image/jpeg'}} : null;
};
