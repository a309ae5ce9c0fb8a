import {DAY_MS} from '#contract/common/calendar';
import {API_PREFIX} from '#contract/common/endpoint';
import {cropName, type Crop} from '#contract/photos/crop';
import type {PhotoSize, PhotoView} from '#contract/photos/views';
import type {Deps} from '../../services/deps.ts';

/** Who a URL was made for, and the purpose under which it is signed. */
const PURPOSES = {members: 'photo', private: 'private-photo'};
type Audience = keyof typeof PURPOSES;
type Photo = Pick<PhotoView, 'id' | 'blurhash'> & {crop?: Crop | null};

/** URLs stay the same for a whole day, so that they can be cached, and then last one more. */
function present(
  {clock, signer, settings}: Deps,
  {id, blurhash, crop}: Photo,
  audience: Audience,
): PhotoView {
  const expires = (Math.floor(clock.now().getTime() / DAY_MS) + 2) * DAY_MS;
  const query = `expires=${expires}&signature=${signer.sign(PURPOSES[audience], `${id}.${expires}`)}`;
  const urlOf = (size: PhotoSize) =>
    `${settings.publicUrl}${API_PREFIX}/photos/${id}/${size}?${query}`;
  // A new crop gets new addresses, so that no cache answers with the old one.
  const version = crop ? `&crop=${cropName(crop)}` : '';
  return {
    id,
    blurhash,
    crop: crop ?? undefined,
    url: urlOf('full'),
    cardUrl: urlOf('card') + version,
    thumbUrl: urlOf('thumb') + version,
  };
}

/** For any member. These URLs work only while the photo is approved and its owner can be seen. */
export function presentPhoto(deps: Deps, photo: Photo): PhotoView {
  return present(deps, photo, 'members');
}

/** For its owner and moderators alone, since these URLs work whatever is decided about the photo. */
export function presentPrivatePhoto(deps: Deps, photo: Photo): PhotoView {
  return present(deps, photo, 'private');
}

/** Undefined for a URL that is forged or has expired. */
export function audienceOf(
  {clock, signer}: Deps,
  id: string,
  {expires, signature}: {expires: number; signature: string},
): Audience | undefined {
  if (expires <= clock.now().getTime()) return undefined;
  return (['members', 'private'] as const).find(audience =>
    signer.verify(PURPOSES[audience], `${id}.${expires}`, signature),
  );
}
