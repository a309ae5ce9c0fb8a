/** In a rolling 24 hours. Liking back does not count, and undoing gives none back. */
export const LIKES_A_DAY = 10;

/** Waiting likes are counted this far, and one further to say that there are more. */
export const LIKES_COUNTED = 20;
