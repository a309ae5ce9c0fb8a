import type {Forgetting, Keeping, PickPhotos} from './types';

export type {PhotoSource, PickedPhoto} from './types';

const KEPT = 'picked-photos';
const keyOf = (uri: string) => `/picked/${encodeURIComponent(uri)}`;

/** The address that shows each photo now, by the one under which it was picked. */
const held = new Map<string, string>();

let lastUse: Promise<unknown> = Promise.resolve();

/** In turn, so that erasing never overtakes storing. A browser may refuse to store anything. */
function withKept<Found>(use: (kept: Cache) => Promise<Found>): Promise<Found | undefined> {
  const result = lastUse.then(async () => use(await caches.open(KEPT))).catch(() => undefined);
  lastUse = result;
  return result;
}

export const keepPicked: Keeping['keepPicked'] = ({uri, file}) =>
  void withKept(kept => kept.put(keyOf(uri), new Response(file as Blob)));

export const recallPicked: Keeping['recallPicked'] = async picked => {
  const file = await withKept(async kept => (await kept.match(keyOf(picked)))?.blob());
  if (!file) return null;
  const uri = held.get(picked) ?? URL.createObjectURL(file);
  held.set(picked, uri);
  return {uri, file};
};

export const forgetPicked: Forgetting['forgetPicked'] = ({uri}) => {
  URL.revokeObjectURL(held.get(uri) ?? uri);
  held.delete(uri);
  void withKept(kept => kept.delete(keyOf(uri)));
};

export const forgetAllPicked: Forgetting['forgetAllPicked'] = () => {
  held.forEach(uri => URL.revokeObjectURL(uri));
  held.clear();
  void withKept(() => caches.delete(KEPT));
};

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
      for (const {uri} of photos) held.set(uri, uri);
      input.remove();
      resolve(photos.length ? {status: 'picked', photos} : {status: 'cancelled'});
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    // Safari sends no events to an input outside the document.
    document.body.append(input);
    input.click();
  });
