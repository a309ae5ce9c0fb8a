import * as z from 'zod';
import {endpoint, pageOf} from '../common/endpoint.ts';
import {commonErrors, defineErrors} from '../common/errors.ts';
import {id, idParams} from '../common/schemas.ts';
import {crop} from './crop.ts';
import {PHOTO_MAX_MEGABYTES, PHOTO_MAX_MEGAPIXELS} from './limits.ts';
import {PHOTO_SIZES, photoView} from './views.ts';

export const photoErrors = defineErrors('photos', {
  photo_too_large: {status: 413, values: {photoMaxMegabytes: PHOTO_MAX_MEGABYTES}},
  too_many_pixels: {status: 413, values: {photoMaxMegapixels: PHOTO_MAX_MEGAPIXELS}},
  not_an_image: {status: 415},
  damaged_image: {status: 400},
});

export const uploadPhoto = endpoint({
  method: 'POST',
  path: '/photos',
  summary: 'Upload a photo, which a profile can then name in `photoIds`',
  access: 'activeAccount',
  changes: [],
  ifLost: 'receipt',
  upload: true,
  response: photoView.extend({fileHandle: z.string()}),
  errors: [
    ...Object.values(photoErrors),
    commonErrors.rate_limited,
    commonErrors.service_unavailable,
  ],
});

export const listUnusedPhotos = endpoint({
  method: 'GET',
  path: '/photos',
  summary: 'Your uploads that are not on your profile yet, with fresh URLs',
  access: 'activeAccount',
  about: ['me'],
  response: pageOf(photoView),
});

export const cropPhoto = endpoint({
  method: 'PUT',
  path: '/photos/{id}/crop',
  summary: 'Choose the part of your photo that cards and avatars show. It applies at once',
  access: 'activeAccount',
  changes: ['me'],
  ifLost: 'repeat',
  params: idParams,
  body: crop,
  response: photoView,
  errors: [commonErrors.not_found, commonErrors.rate_limited, commonErrors.service_unavailable],
});

export const getPhotoFile = endpoint({
  method: 'GET',
  path: '/photos/{id}/{size}',
  summary: 'One size of a photo. The signed URL is the permission',
  access: 'public',
  about: [],
  params: z.object({id, size: z.enum(PHOTO_SIZES)}),
  query: z.object({expires: z.coerce.number().int(), signature: z.string().max(100)}),
  produces: 'image/webp',
  errors: [commonErrors.not_found],
});
