import {cropPhoto, getPhotoFile, listUnusedPhotos, uploadPhoto} from '#contract/photos/endpoints';
import {isPhotoPublished} from '../features/members/index.ts';
import {
  acceptImage,
  applyCrop,
  audienceOf,
  isPhotoKept,
  limitUploads,
  photoKey,
  readPhoto,
  storePhoto,
  unusedPhotos,
} from '../features/photos/index.ts';
import {handle} from '../services/http/route.ts';
import {withUpload} from '../services/http/upload.ts';
import {onePage} from '../services/paging.ts';
import {notFound} from '../services/refusal.ts';

export const routes = [
  handle(uploadPhoto, async ({deps, caller, request}) => {
    await limitUploads(deps, caller.userId);
    const image = await withUpload(request, caller.userId, acceptImage);
    const photo = await storePhoto(deps, caller.userId, image);
    return {...photo, fileHandle: photoKey(photo.id, 'full')};
  }),

  handle(listUnusedPhotos, async ({deps, caller}) =>
    onePage(await unusedPhotos(deps, caller.userId)),
  ),

  handle(cropPhoto, ({deps, caller, params, body}) =>
    applyCrop(deps, caller.userId, params.id, body),
  ),

  handle(getPhotoFile, async ({deps, params: {id, size}, query, request, reply}) => {
    const audience = audienceOf(deps, id, query);
    const allowed = await (audience === 'members'
      ? isPhotoPublished(deps.db, id)
      : audience && isPhotoKept(deps.db, id));
    if (!allowed) throw notFound();

    // A browser may keep the bytes, but must ask each time whether it may still show them.
    const etag = `"${id}-${size}"`;
    const unchanged = request.headers['if-none-match'] === etag;
    const bytes = unchanged ? '' : await readPhoto(deps, id, size);
    reply.code(unchanged ? 304 : 200).headers({etag, 'cache-control': 'private, no-cache'});
    return bytes;
  }),
];
