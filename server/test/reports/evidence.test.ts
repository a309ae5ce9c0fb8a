import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {blockMember, getBlock} from '#contract/blocks/endpoints';
import {sanctionCase} from '#contract/moderation/queue';
import {updateProfile} from '#contract/profile/endpoints';
import {reportMember, reportWithoutAccount} from '#contract/reports/endpoints';
import {EVIDENCE_MESSAGES, listEarlierMessages} from '#contract/reports/evidence';
import {reportsIn} from '../../src/features/reports/index.ts';
import {up as moveEvidenceToRows} from '../../src/services/database/migrations/133_evidence_messages.ts';
import {say} from '../support/chat.ts';
import {itemOf, readCase} from '../support/moderation.ts';
import {about} from '../support/ties.ts';
import {startWorld} from '../support/world.ts';

const FLOOD = 100_000;

async function conversation() {
  const world = await startWorld();
  const [ola, jan] = [await world.approvedMember('Ola'), await world.approvedMember('Jan')];
  const {conversationId} = await say(jan, ola, '1');
  const report = {userId: jan.id, conversationId, reason: 'offensive'} as const;
  const moderator = await world.moderator();
  const read = async () => readCase(moderator, await itemOf(world, 'report', jan), 'report');
  return {world, ola, jan, moderator, report, read};
}

test('a report of 100,000 messages freezes the latest thousand, which are read a page at a time', async () => {
  const {world, ola, moderator, report, read} = await conversation();
  await sql`
    insert into messages (id, client_id, conversation_id, seq, sender_id, kind, text, sent_at)
    select gen_random_uuid(), gen_random_uuid(), conversation_id, number, sender_id, kind, number::text, sent_at
    from messages, generate_series(2, ${sql.lit(FLOOD)}) number`.execute(world.db);
  const params = await ola.call(reportMember, {body: report});

  const view = await read();
  expect(JSON.stringify(view).length).toBeLessThan(10_000);
  const {messages, earlierMessages} = view.details.reports[0]!;
  const texts = messages.map(({text}) => text).reverse();
  let cursor: string | undefined;
  do {
    const page = await moderator.call(listEarlierMessages, {
      params,
      query: {before: earlierMessages, cursor},
    });
    texts.push(...page.items.map(({text}) => text));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  expect(texts).toEqual(Array.from({length: EVIDENCE_MESSAGES}, (_, at) => String(FLOOD - at)));
});

test('the 100,000 messages that an earlier release froze stay whole, and are paged too', async () => {
  const {world, ola, moderator, report, read} = await conversation();
  const params = await ola.call(reportMember, {body: report});
  await sql`drop table evidence_messages`.execute(world.db);
  await sql`alter table reports drop column known_as, add column messages jsonb`.execute(world.db);
  await sql`update reports set messages = (
    select jsonb_agg(jsonb_build_object('fromReported', true, 'kind', 'text', 'text', number::text,
      'sentAt', '2026-01-02T03:04:05.678Z') order by number)
    from generate_series(1, ${sql.lit(FLOOD)}) number)`.execute(world.db);
  await moveEvidenceToRows(world.db);

  const view = await read();
  expect(JSON.stringify(view).length).toBeLessThan(10_000);
  const {messages, earlierMessages} = view.details.reports[0]!;
  expect([messages.at(-1)!.text, messages.length + earlierMessages]).toEqual([
    String(FLOOD),
    FLOOD,
  ]);
  expect(await moderator.call(listEarlierMessages, {params, query: {before: 1}})).toEqual({
    items: [
      {
        position: 0,
        fromReported: true,
        kind: 'text',
        text: '1',
        sentAt: '2026-01-02T03:04:05.678Z',
      },
    ],
    nextCursor: null,
  });
});

test('many reports do not multiply the messages of an item, and nobody pages their own case', async () => {
  const {world, ola, jan, moderator, report, read} = await conversation();
  for (let sent = 0; sent < 6; sent++) await ola.call(reportMember, {body: report});
  const {reports} = (await read()).details;
  expect(reports.map(({earlierMessages}) => earlierMessages)).toEqual([0, 0, 0, 0, 0, 1]);

  const {id} = await itemOf(world, 'report', jan);
  await world.db.updateTable('cases').set({userId: moderator.id}).where('id', '=', id).execute();
  await expect(
    moderator.call(listEarlierMessages, {params: {id: reports[0]!.id}, query: {}}),
  ).rejects.toMatchObject({code: 'own_case'});
});

test('a member who blocked first can still report, with the conversation', async () => {
  const {ola, jan, report, read} = await conversation();
  await ola.call(blockMember, about(jan));
  expect(await jan.call(getBlock, about(ola))).toEqual({blocked: false});
  const {conversationId} = await ola.call(getBlock, about(jan));
  await ola.call(reportMember, {body: {...report, conversationId}});
  expect((await read()).details.reports).toMatchObject([{messages: [{text: '1'}]}]);
});

test('a report from outside freezes the profile once, when it is tied to a member', async () => {
  const world = await startWorld();
  const moderator = await world.moderator();
  const jan = await world.approvedMember('Jan', {bio: 'As it was'});
  const body = {reason: 'underage', explanation: 'He is at school.', goodFaith: true} as const;
  for (const location of [`${world.url}/members/${jan.id}`, 'Jan from Kraków'])
    await world.stranger.call(reportWithoutAccount, {body: {...body, location}});
  const items = [
    await itemOf(world, 'public_report', jan),
    await itemOf(world, 'public_report', null),
  ];

  await jan.call(updateProfile, {body: {bio: 'Tidied up'}});
  await world.approve(jan);
  const linked = await readCase(moderator, items[0]!, 'public_report');
  expect(linked.details.reports).toMatchObject([{profile: {bio: 'As it was'}}]);
  for (const params of items)
    await moderator.call(sanctionCase, {
      params,
      body: {action: 'suspend', reason: 'underage', userId: jan.id},
    });
  const frozen = await Promise.all(items.map(({id}) => reportsIn(world.deps, [id])));
  expect(frozen).toMatchObject([[{profile: {bio: 'As it was'}}], [{profile: {bio: 'Tidied up'}}]]);
});
