import type {PickPhotos} from './types';

export type {PhotoSource, PickedPhoto} from './types';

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
      input.remove();
      resolve(photos.length ? {status: 'picked', photos} : {status: 'cancelled'});
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    // Safari sends no events to an input outside the document.
    document.body.append(input);
    input.click();
  });
