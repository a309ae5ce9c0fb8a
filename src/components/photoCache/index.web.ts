import {PHOTO_CACHE, type ForgetPhotos} from './types';

export const forgetPhotos: ForgetPhotos = () => caches.delete(PHOTO_CACHE);
