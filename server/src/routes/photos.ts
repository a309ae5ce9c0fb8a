import {getPhotoFile, listUnusedPhotos, uploadPhoto} from '#contract/photos/endpoints';
import {
  acceptImage,
  isSignedPhotoUrl,
  photoKey,
  readPhoto,
  storePhoto,
  unusedPhotos,
  UPLOAD_RATE,
} from '../features/photos/index.ts';
import {handle} from '../services/http/route.ts';
import {withUpload} from '../services/http/upload.ts';
import {onePage} from '../services/paging.ts';
import {limitRate} from '../services/rateLimit.ts';
import {notFound} from '../services/refusal.ts';

export const routes = [
  handle(uploadPhoto, async ({deps, caller, request}) => {
    await limitRate(deps, UPLOAD_RATE, caller.userId);
    const photo = await storePhoto(deps, caller.userId, await withUpload(request, acceptImage));
    return {...photo, fileHandle: photoKey(photo.id, 'full')};
  }),

  handle(listUnusedPhotos, async ({deps, caller}) =>
    onePage(await unusedPhotos(deps, caller.userId)),
  ),

  handle(getPhotoFile, async ({deps, params, query, reply}) => {
    if (!isSignedPhotoUrl(deps, params.id, query)) throw notFound();
    const bytes = await readPhoto(deps, params.id, params.size);
    const secondsLeft = Math.floor((query.expires - deps.clock.now().getTime()) / 1000);
    reply.header('cache-control', `private, max-age=${secondsLeft}, immutable`);
    return bytes;
  }),
];
