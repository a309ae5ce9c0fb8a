export {arrangePhotos} from './arrangePhotos.ts';
export {holdPhotos, photoKey, readPhoto, releasePhotos} from './files.ts';
export {isSignedPhotoUrl, presentPhoto} from './signedUrls.ts';
export {acceptImage, storePhoto, unusedPhotos, UPLOAD_RATE} from './uploads.ts';
