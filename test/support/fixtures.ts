import type {Me} from '#contract/account/me';
import type {SessionView} from '#contract/auth/endpoints';
import {DAY_MS} from '#contract/common/calendar';
import type {MemberCard} from '#contract/members/views';
import type {PhotoView} from '#contract/photos/views';
import type {OwnProfile, RevisionContent} from '#contract/profile/views';

export const OLA_ID = '00000000-0000-4000-8000-000000000001';
export const JAN_ID = '00000000-0000-4000-8000-000000000002';

export const photo: PhotoView = {
  id: '00000000-0000-4000-8000-0000000000f1',
  url: '/photos/full',
  cardUrl: '/photos/card',
  thumbUrl: '/photos/thumb',
  blurhash: 'LEHV6nWB2yk8pyo0adR*.7kCMdnj',
};

const content: RevisionContent = {
  displayName: 'Ola',
  birthDate: '1992-06-15',
  gender: 'woman',
  city: 'Kraków',
  cityId: '3094802',
  goal: 'marriage',
  values: ['family', 'honesty', 'kindness'],
  interests: ['mountains', 'cooking'],
  bio: null,
  prompts: [],
  religion: null,
  childrenWanted: null,
  smoking: null,
  maritalStatus: null,
  hasChildren: null,
  marriageTiming: null,
  relocation: null,
  faithPractice: null,
};

export function ownProfileOf(facts: Partial<OwnProfile> = {}): OwnProfile {
  const review = {reviewStatus: 'approved', rejectReason: null} as const;
  return {
    ...content,
    ...review,
    approved: content,
    photos: [{...photo, ...review}],
    seekingGender: ['man'],
    ageMin: 30,
    ageMax: 45,
    maxDistanceKm: null,
    hideAge: false,
    hiddenFromSearch: false,
    paused: false,
    openToFriendship: false,
    incognito: false,
    hideLastActive: false,
    verified: false,
    boostedUntil: null,
    consentedAt: '2027-01-01T10:00:00.000Z',
    ...facts,
  };
}

/** Ola: approved, and on her trial. */
export function meOf(facts: Partial<Me> = {}): Me {
  const trialEndsAt = new Date(Date.now() + 30 * DAY_MS).toISOString();
  return {
    userId: OLA_ID,
    email: 'ola@example.test',
    role: 'member',
    language: 'en',
    profile: ownProfileOf(),
    entitlement: {tier: 'trial', expiresAt: trialEndsAt, trialEndsAt, subscription: null},
    coins: 0,
    ...facts,
  };
}

export function cardOf(facts: Partial<MemberCard> = {}): MemberCard {
  return {
    userId: JAN_ID,
    displayName: 'Jan',
    gender: 'man',
    age: 36,
    city: 'Kraków',
    goal: 'marriage',
    score: 86,
    sharedValues: ['family', 'honesty'],
    photo,
    lastActiveOn: null,
    verified: false,
    boosted: false,
    ...facts,
  };
}

/** Tokens that can be told apart by their serial number. */
export function sessionOf(userId: string, serial = 1): SessionView {
  // {"iat":0,"exp":900}
  const claims = 'eyJpYXQiOjAsImV4cCI6OTAwfQ';
  return {
    userId,
    accessToken: `header.${claims}.${serial}`,
    refreshToken: `refresh-${serial}`,
    signOutToken: `sign-out-${userId}`,
  };
}
