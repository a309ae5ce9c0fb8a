import {defineErrors} from '../common/errors.ts';

export const memberErrors = defineErrors('members', {
  own_profile: {status: 400},
});
