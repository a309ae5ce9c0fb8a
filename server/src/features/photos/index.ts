export {arrangePhotos} from './arrangePhotos.ts';
export {photoKey, readPhoto} from './files.ts';
export {holdPhotos, releasePhotos} from './holds.ts';
export {isSignedPhotoUrl, presentPhoto} from './signedUrls.ts';
export {unusedPhotos} from './unused.ts';
export {acceptImage, storePhoto, UPLOAD_RATE} from './uploads.ts';
export {similarPhotos} from './lookalikes.ts';
