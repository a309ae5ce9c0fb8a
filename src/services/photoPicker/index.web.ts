import type {Forgetting, PickPhotos} from './types';

export type {PhotoSource, PickedPhoto} from './types';

const heldUris = new Set<string>();

function release(uri: string): void {
  URL.revokeObjectURL(uri);
  heldUris.delete(uri);
}

export const forgetPicked: Forgetting['forgetPicked'] = ({uri}) => release(uri);

export const forgetAllPicked: Forgetting['forgetAllPicked'] = () => heldUris.forEach(release);

export const pickPhotos: PickPhotos = (source, {limit = 1} = {}) =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.hidden = true;
    input.accept = 'image/*,.heic,.heif';
    if (source === 'camera') input.setAttribute('capture', 'user');
    else input.multiple = limit > 1;

    const finish = () => {
      const files = Array.from(input.files ?? []).slice(0, limit);
      const photos = files.map(file => ({uri: URL.createObjectURL(file), file}));
      for (const {uri} of photos) heldUris.add(uri);
      input.remove();
      resolve(photos.length ? {status: 'picked', photos} : {status: 'cancelled'});
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    // Safari sends no events to an input outside the document.
    document.body.append(input);
    input.click();
  });
