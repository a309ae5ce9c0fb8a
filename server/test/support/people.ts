import {randomBytes, randomUUID} from 'node:crypto';
import {PHOTO_SIZES} from '#contract/photos/views';
import {submitProfile, type ProfileSubmission} from '#contract/profile/endpoints';
import type {Language} from '#contract/common/wording';
import {openAccount} from '../../src/features/users/index.ts';
import {photoKey} from '../../src/features/photos/index.ts';
import {mediaStore} from '../../src/services/media/index.ts';
import {decideRevision} from '../../src/features/profile/index.ts';
import type {Server} from '../../src/server.ts';
import {signedInActor, type Actor} from '../../inProcess/actor.ts';

export const MODERATOR_EMAILS = [1, 2, 3].map(number => `moderator${number}@example.test`);
const PIXEL = Buffer.from('UklGRhoAAABXRUJQVlA4TA0AAAAvAAAAEAcQERGIiP4HAA==', 'base64');
const KRAKOW = '3094802';

export type Facts = Partial<ProfileSubmission> & {language?: Language};

/** By default everyone fits everyone. A name that ends in "a" is a woman's, as in Polish. */
export function submissionOf(
  displayName: string,
  facts: Partial<ProfileSubmission>,
): ProfileSubmission {
  return {
    displayName,
    birthDate: '1992-06-15',
    gender: displayName.endsWith('a') ? 'woman' : 'man',
    seekingGender: ['woman', 'man', 'nonbinary'],
    cityId: KRAKOW,
    ageMin: 18,
    ageMax: 120,
    goal: 'marriage',
    values: ['family', 'honesty', 'kindness'],
    interests: ['mountains', 'cooking'],
    photoIds: [],
    consent: true,
    ...facts,
  };
}

export function people(server: () => Server) {
  /** A signed-in account with no profile yet. */
  async function account(
    email = `${randomUUID()}@example.test`,
    language: Language = 'en',
  ): Promise<Actor> {
    const {deps} = server();
    const id = await deps.db.transaction().execute(tx => openAccount(tx, deps, {email, language}));
    return signedInActor(server, {id, email});
  }

  /** A one-pixel photo that skips the image pipeline, which is quick. Upload one where the image matters. */
  async function photoRow(userId: string): Promise<string> {
    const {db, clock} = server().deps;
    const perceptualHash = randomBytes(8).readBigUInt64BE().toString(2).padStart(64, '0');
    const photo = {
      userId,
      blurhash: 'LEHV6nWB2yk8pyo0adR*.7kCMdnj',
      perceptualHash,
      createdAt: clock.now(),
    };
    const {id} = await db
      .insertInto('photos')
      .values(photo)
      .returning('id')
      .executeTakeFirstOrThrow();
    const store = server().deps.use(mediaStore);
    await Promise.all(PHOTO_SIZES.map(size => store.put(photoKey(id, size), PIXEL)));
    return id;
  }

  /** Submits the wizard for an account, which is then under review and on trial. */
  async function submit(
    actor: Actor,
    name: string,
    facts: Partial<ProfileSubmission> = {},
  ): Promise<Actor> {
    const photoIds = facts.photoIds ?? [await photoRow(actor.id)];
    await actor.call(submitProfile, {body: submissionOf(name, {...facts, photoIds})});
    return actor;
  }

  async function member(name: string, {language, ...facts}: Facts = {}): Promise<Actor> {
    return submit(await account(undefined, language), name, facts);
  }

  /** Approves the member's latest revision, without going through the moderators' queue. */
  async function approve(actor: Actor): Promise<Actor> {
    const {deps} = server();
    await deps.db.transaction().execute(async tx => {
      const {latestRevisionId} = await tx
        .selectFrom('profiles')
        .select('latestRevisionId')
        .where('userId', '=', actor.id)
        .executeTakeFirstOrThrow();
      await decideRevision(tx, deps, {
        userId: actor.id,
        revisionId: latestRevisionId,
        rejectReason: null,
      });
    });
    return actor;
  }

  return {
    account,
    photoRow,
    submit,
    member,
    approve,
    approvedMember: async (name: string, facts?: Facts) => approve(await member(name, facts)),
    moderator: (number: 1 | 2 | 3 = 1) => account(MODERATOR_EMAILS[number - 1]),
  };
}
