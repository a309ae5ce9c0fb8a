export {arrangePhotos} from './arrangePhotos.ts';
export {applyCrop} from './crops.ts';
export {isPhotoKept, photoKey, readPhoto} from './files.ts';
export {holdPhotos, releasePhotos} from './holds.ts';
export {audienceOf, presentPhoto, presentPrivatePhoto} from './signedUrls.ts';
export {unusedPhotos} from './unused.ts';
export {acceptImage, limitUploads, storePhoto} from './uploads.ts';
export {hashAsBits, lookalikesIn, similarPhotos} from './lookalikes.ts';
