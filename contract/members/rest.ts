/** A member rests once this many whole days have passed without a visit. */
export const REST_AFTER_DAYS = 30;
