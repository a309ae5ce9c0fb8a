import type {Wording} from '../common/wording.ts';

/** What a member is told before deleting their account, in the app and on the web alike. */
export const DELETION_WARNINGS: Wording[] = [
  'account:deletionWarnings.profilePhotosFriends',
  'account:deletionWarnings.peopleYouWrote',
  'account:deletionWarnings.coinsLostSubscription',
];
