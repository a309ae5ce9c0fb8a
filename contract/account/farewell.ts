import type {Wording} from '../common/wording.ts';
import {RETENTION_DAYS} from '../moderation/retention.ts';

/** What a member is told before deleting their account, in the app and on the web alike. */
export const DELETION_WARNINGS: Wording[] = [
  'account:deletionWarnings.profilePhotosFriends',
  {key: 'account:deletionWarnings.peopleYouWrote', values: {days: RETENTION_DAYS.formerPartner}},
  'account:deletionWarnings.coinsLostSubscription',
];
