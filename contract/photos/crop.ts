import * as z from 'zod';
import {PHOTO_ASPECT} from './limits.ts';

export const CROP_POSITION = {min: 0, max: 100};
export const CROP_ZOOM = {min: 100, max: 300};

const position = z.int().min(CROP_POSITION.min).max(CROP_POSITION.max);

/** In percent, so that whatever a photo's shape, no crop can reach outside it. */
export const crop = z.object({
  /** From the left edge, at 0, to the right. */
  x: position,
  /** From the top edge, at 0, to the bottom. */
  y: position,
  /** At 100 the frame is as large as the photo allows. */
  zoom: z.int().min(CROP_ZOOM.min).max(CROP_ZOOM.max),
});
export type Crop = z.infer<typeof crop>;

export const CENTRED: Crop = {x: 50, y: 50, zoom: 100};

export interface Size {
  width: number;
  height: number;
}

/** The pixels of a photo that a card shows. */
export function regionOf(photo: Size, {x, y, zoom}: Crop): Size & {left: number; top: number} {
  const exactWidth = (Math.min(photo.width, photo.height * PHOTO_ASPECT) * 100) / zoom;
  const width = Math.max(1, Math.round(exactWidth));
  const height = Math.max(1, Math.round(exactWidth / PHOTO_ASPECT));
  return {
    width,
    height,
    left: Math.round(((photo.width - width) * x) / 100),
    top: Math.round(((photo.height - height) * y) / 100),
  };
}

/** Tells one crop's files from another's, in addresses and caches. */
export function cropName({x, y, zoom}: Crop): string {
  return `${x}-${y}-${zoom}`;
}
