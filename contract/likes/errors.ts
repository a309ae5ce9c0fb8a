import {defineErrors} from '../common/errors.ts';
import {LIKES_A_DAY} from './rules.ts';

export const likeErrors = defineErrors('likes', {
  like_limit: {status: 429, values: {likesADay: LIKES_A_DAY}},
  not_on_profile: {status: 409},
  profile_taken_down: {status: 403},
});
