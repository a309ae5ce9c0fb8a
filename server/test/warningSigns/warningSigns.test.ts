import * as fc from 'fast-check';
import sharp from 'sharp';
import {expect, test} from 'vitest';
import {getMemberFile} from '#contract/moderation/members';
import {dismissCase} from '#contract/moderation/queue';
import {uploadPhoto} from '#contract/photos/endpoints';
import {markLookalikes, similarPhotos} from '../../src/features/photos/lookalikes.ts';
import {say} from '../support/chat.ts';
import {itemOf, picture, queueOf, readCase} from '../support/moderation.ts';
import {startWorld} from '../support/world.ts';

test('a reused photo and contact details are pointed out, and nothing else happens', async () => {
  const world = await startWorld();
  const moderator = await world.moderator();
  async function join(name: string, file: Buffer, bio?: string) {
    const account = await world.account();
    const {id} = await account.call(uploadPhoto, {file});
    return world.submit(account, name, {photoIds: [id], bio});
  }
  const original = await picture(1).toBuffer();
  const ola = await join('Ola', original);
  const ewa = await join('Ewa', await picture(2).toBuffer(), 'I like long walks.');
  const copy = await sharp(original)
    .resize(320)
    .modulate({brightness: 1.05})
    .jpeg({quality: 40})
    .toBuffer();
  const thief = await join('Anna', copy, 'Call 600 100 200');

  expect(
    (await readCase(moderator, await itemOf(world, 'profile', thief), 'profile')).member,
  ).toMatchObject({
    standing: 'unapproved',
    signals: [
      {kind: 'similar_photo', otherUserId: ola.id},
      {kind: 'contact_details', found: ['phone']},
    ],
  });
  expect((await moderator.call(getMemberFile, {params: {userId: ewa.id}})).signals).toEqual([]);
});

test('the photo look-up finds every hash within five bits, and none beyond', async () => {
  const world = await startWorld();
  const [ola, jan] = [await world.member('Ola'), await world.member('Jan')];
  const setHash = ({id}: {id: string}, bits: boolean[]) =>
    world.db
      .updateTable('photos')
      .set({perceptualHash: bits.map(Number).join(''), mayHaveLookalike: false})
      .where('userId', '=', id)
      .returning('id')
      .executeTakeFirstOrThrow();
  const hash = fc.array(fc.boolean(), {minLength: 64, maxLength: 64});
  const flips = (minLength: number, maxLength: number) =>
    fc.uniqueArray(fc.nat(63), {minLength, maxLength});

  await fc.assert(
    fc.asyncProperty(
      hash,
      fc.oneof(flips(0, 5), flips(5, 5), flips(6, 7)),
      async (bits, flipped) => {
        await setHash(ola, bits);
        const later = await setHash(
          jan,
          bits.map((bit, at) => bit !== flipped.includes(at)),
        );
        await markLookalikes(world.db, later.id);
        for (const {id} of [ola, jan]) {
          expect(await similarPhotos(world.db, id)).toHaveLength(flipped.length <= 5 ? 1 : 0);
        }
      },
    ),
    {numRuns: 60},
  );
});

test('one opener pasted to ten people opens an item that shows a count and no words', async () => {
  const world = await startWorld();
  const moderator = await world.moderator();
  const [jan, piotr] = [await world.approvedMember('Jan'), await world.approvedMember('Piotr')];
  for (let sent = 0; sent < 10; sent++) {
    expect(await queueOf(moderator)).toEqual([]);
    const recipient = await world.approvedMember(`Anna ${sent}`);
    await say(jan, recipient, `Hello Anna${sent}, your smile caught my eye and I had to write.`);
    await say(piotr, recipient, 'Hi, how are you?');
  }

  expect(await queueOf(moderator)).toEqual(['signal Jan']);
  const params = await itemOf(world, 'signal', jan);
  const view = await readCase(moderator, params, 'signal');
  expect(view.member).toMatchObject({
    standing: 'approved',
    signals: [{kind: 'pasted_opener', recipients: 10}],
  });
  expect(
    JSON.stringify([view, await world.db.selectFrom('openers').selectAll().execute()]),
  ).not.toContain('smile');
  await moderator.call(dismissCase, {params});
  expect(await queueOf(moderator)).toEqual([]);
});
