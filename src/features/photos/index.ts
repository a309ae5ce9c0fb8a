export {PhotoGrid} from './PhotoGrid';
export {PhotoTile, TileGrid, type GridPhoto} from './tiles';
export {useUploads, type Uploads} from './useUploads';
