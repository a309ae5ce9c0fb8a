import {defineErrors} from '../common/errors.ts';

export const memberErrors = defineErrors({
  own_profile: {status: 400, en: 'This is your own profile.', pl: 'To Twój własny profil.'},
});
