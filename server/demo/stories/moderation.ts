import {randomUUID} from 'node:crypto';
import {getMe} from '#contract/account/me';
import {sendMessage} from '#contract/chat/endpoints';
import {takeDownMember} from '#contract/moderation/members';
import {uploadPhoto} from '#contract/photos/endpoints';
import {submitProfile, updateProfile} from '#contract/profile/endpoints';
import {appealNotice, listNotices} from '#contract/moderationNotices/endpoints';
import {reportMember, reportWithoutAccount} from '#contract/reports/endpoints';
import {drawPose, sendSelfie} from '#contract/verification/endpoints';
import {sendText} from '../../src/features/chat/index.ts';
import {openAccount} from '../../src/features/users/index.ts';
import {acceptImage, readPhoto, storePhoto} from '../../src/features/photos/index.ts';
import {createProfile} from '../../src/features/profile/index.ts';
import {DEMO_DOMAIN} from '../accounts.ts';
import type {Cast, Character, Story} from '../cast.ts';
import {inventMember} from '../members/biography.ts';
import {drawPhotos} from '../members/enrol.ts';
import {drawPortrait} from '../members/portrait.ts';

/** Far beyond any `DEMO_MEMBERS`, so that these faces are nobody else's. */
const FIRST_NEWCOMER = 900_002;

const say = (from: Character, to: Character, text: string) =>
  from.call(sendMessage, {body: {recipientId: to.id, clientId: randomUUID(), text}});

const profileOf = async (member: Character) => (await member.call(getMe)).profile!;

async function mainPhotoOf({deps}: Cast, member: Character): Promise<Buffer> {
  return readPhoto(deps, (await profileOf(member)).photos[0]!.id, 'full');
}

async function join({deps}: Cast, number: number, fake?: {photo: Buffer; bio: string}) {
  const biography = inventMember(FIRST_NEWCOMER + number, deps.clock.now());
  const account = {email: biography.key + DEMO_DOMAIN, language: biography.language};
  const userId = await deps.db.transaction().execute(tx => openAccount(tx, deps, account));
  const images = fake ? [await acceptImage(fake.photo)] : await drawPhotos(biography);
  const photos = await Promise.all(images.map(image => storePhoto(deps, userId, image)));
  const profile = {...biography.profile, ...(fake && {bio: fake.bio}), consent: true};
  await createProfile(
    deps,
    userId,
    submitProfile.body.parse({...profile, photoIds: photos.map(({id}) => id)}),
  );
  return userId;
}

async function edit(member: Character) {
  const {bio, photos} = await profileOf(member);
  const file = await drawPortrait({seed: FIRST_NEWCOMER + 50, gender: 'man', age: 60}, 0);
  const added = await member.call(uploadPhoto, {file});
  await member.call(updateProfile, {
    body: {
      bio: `${bio} The last photo is my grandfather, who taught me to fish.`,
      birthDate: '1991-04-12',
      photoIds: [...photos.map(({id}) => id), added.id],
    },
  });
}

async function scam(cast: Cast) {
  const scammer = cast.extra('man');
  const other = cast.extra('woman');
  for (const target of [other, cast.ewa]) {
    await say(scammer, target, 'Hello, beautiful. I am rarely on here, add me on WhatsApp.');
  }
  await say(other, scammer, 'I would rather get to know you here first.');
  const {conversationId} = await say(
    scammer,
    other,
    'Of course. I am stuck at the airport and my card is blocked. Can you send me a BLIK code?',
  );
  await other.call(reportMember, {
    body: {
      userId: scammer.id,
      conversationId,
      reason: 'scam',
      text: 'He asked for money on the first day.',
    },
  });
  await cast.extra('woman').call(reportMember, {body: {userId: scammer.id, reason: 'fake'}});
}

async function appeal({moderator}: Cast, member: Character) {
  const body = {reason: 'advertising', note: 'Your profile seems to offer a service.'} as const;
  await moderator.call(takeDownMember, {params: {userId: member.id}, body});
  const [notice] = (await member.call(listNotices)).items;
  const text = 'I only said what I do for a living. I am not selling anything.';
  await member.call(appealNotice, {params: {id: notice!.id}, body: {text}});
}

async function verify(cast: Cast, member: Character) {
  const drawn = await member.call(drawPose, {body: {faceOnly: true}});
  if (drawn.status !== 'posing') return;
  await member.call(sendSelfie, {params: {id: drawn.id}, file: await mainPhotoOf(cast, member)});
}

/** Fills the queue with items of every kind that members can cause. */
export const story: Story = async cast => {
  const robbed = cast.extra('woman');
  await cast.hoursAgo(9, () => join(cast, 0));
  await cast.hoursAgo(8, () => edit(cast.extra('woman')));
  await cast.hoursAgo(7, async () => {
    const hello = {
      recipientId: cast.jan.id,
      clientId: randomUUID(),
      text: 'Cześć! Dopiero zaczynam. Jak Ci się tu podoba?',
    };
    await sendText(cast.deps, await join(cast, 1), hello);
  });
  await cast.hoursAgo(6, async () =>
    join(cast, 2, {
      photo: await mainPhotoOf(cast, robbed),
      bio: 'Looking for a generous man. Write to me on Telegram or at example.com. (A fictional member.)',
    }),
  );
  await cast.hoursAgo(5, () => verify(cast, cast.extra('man')));
  await cast.hoursAgo(4, () => appeal(cast, cast.extra('man')));
  await cast.hoursAgo(3, () => scam(cast));
  await cast.hoursAgo(2, () =>
    robbed.call(reportWithoutAccount, {
      body: {
        reason: 'underage',
        location: 'A profile named Kuba, from Kraków',
        explanation:
          'A pupil of mine says that he has an account. He is sixteen. (A fictional report.)',
        goodFaith: true,
      },
    }),
  );
};
