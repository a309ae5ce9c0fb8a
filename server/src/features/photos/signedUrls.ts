import {DAY_MS} from '#contract/common/calendar';
import {API_PREFIX} from '#contract/common/endpoint';
import type {PhotoSize, PhotoView} from '#contract/photos/views';
import type {Deps} from '../../services/deps.ts';

/** URLs stay the same for a whole day, so that they can be cached, and then last one more. */
export function presentPhoto(
  {clock, signer, settings}: Deps,
  {id, blurhash}: {id: string; blurhash: string},
): PhotoView {
  const expires = (Math.floor(clock.now().getTime() / DAY_MS) + 2) * DAY_MS;
  const query = `expires=${expires}&signature=${signer.sign('photo', `${id}.${expires}`)}`;
  const urlOf = (size: PhotoSize) =>
    `${settings.publicUrl}${API_PREFIX}/photos/${id}/${size}?${query}`;
  return {id, blurhash, url: urlOf('full'), cardUrl: urlOf('card'), thumbUrl: urlOf('thumb')};
}

export function isSignedPhotoUrl(
  {clock, signer}: Deps,
  id: string,
  {expires, signature}: {expires: number; signature: string},
): boolean {
  return expires > clock.now().getTime() && signer.verify('photo', `${id}.${expires}`, signature);
}
