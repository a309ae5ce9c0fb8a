export {PhotoGrid} from './PhotoGrid';
export {isUnsent, type PhotoSlot} from './slots';
export {PhotoTile, TileGrid} from './tiles';
export {useUploads, type Uploads} from './useUploads';
