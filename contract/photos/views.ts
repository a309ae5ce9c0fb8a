import * as z from 'zod';
import {crop} from './crop.ts';

export const PHOTO_SIZES = ['thumb', 'card', 'full'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export const photoView = z.object({
  id: z.string(),
  /** The largest size, uncropped. */
  url: z.string(),
  cardUrl: z.string(),
  thumbUrl: z.string(),
  blurhash: z.string(),
  /** What `cardUrl` and `thumbUrl` are cut to, if the owner chose. */
  crop: crop.optional(),
});
export type PhotoView = z.infer<typeof photoView>;
