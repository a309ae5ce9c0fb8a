export const PHOTO_MAX_MEGABYTES = 30;
export const PHOTO_MAX_BYTES = PHOTO_MAX_MEGABYTES * 1024 * 1024;
export const PHOTO_MAX_MEGAPIXELS = 110;
export const PHOTO_MAX_PIXELS = PHOTO_MAX_MEGAPIXELS * 1_000_000;
/** The long edge of the largest size. A phone gains nothing by sending more. */
export const PHOTO_FULL_EDGE = 1600;
export const CARD_MAX_BYTES = 60_000;
/** Width over height of the frame in which cards and the carousel show a photo. */
export const PHOTO_ASPECT = 4 / 5;
export const UPLOADS_PER_DAY = 200;
/** Until a moderator first approves the account: a full profile, five times over. */
export const NEWCOMER_UPLOADS_PER_DAY = 30;
/** Long enough to come back to an unfinished wizard. */
export const UNUSED_PHOTO_DAYS = 7;
export const CROPS_PER_DAY = 200;
