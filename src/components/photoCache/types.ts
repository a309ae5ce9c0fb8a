/** Where the web's service worker keeps photos. */
export const PHOTO_CACHE = 'photos';

/** Erases the photos that the device has cached. */
export type ForgetPhotos = () => Promise<unknown>;
