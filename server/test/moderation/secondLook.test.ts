import {expect, test} from 'vitest';
import {getMe} from '#contract/account/me';
import {getMember} from '#contract/members/endpoints';
import {
  getDecidedReport,
  listDecidedReports,
  reopenReport,
} from '#contract/moderation/decidedReports';
import {
  listMemberNotes,
  lookUpMembers,
  restoreMemberPhoto,
  takeDownMember,
  takeDownMemberPhoto,
} from '#contract/moderation/members';
import {approveCase, dismissCase, rejectCase, sanctionCase} from '#contract/moderation/queue';
import {appealNotice, getSuspension} from '#contract/moderationNotices/endpoints';
import {updateProfile} from '#contract/profile/endpoints';
import {reportMember, reportWithoutAccount} from '#contract/reports/endpoints';
import type {Actor} from '../../inProcess/actor.ts';
import {searchTowns} from '../../src/features/towns/index.ts';
import {itemOf, noticesOf, queueOf, readCase, selfieSent} from '../support/moderation.ts';
import {startWorld} from '../support/world.ts';

const OBJECTION = {text: 'Please look at this again.'};

async function start() {
  const world = await startWorld();
  const moderator = await world.moderator();
  const [ola, jan] = [await world.approvedMember('Ola'), await world.approvedMember('Jan')];
  const photoId = (await jan.call(getMe)).profile!.photos[0]!.id;
  const item = (kind: Parameters<typeof itemOf>[1]) => itemOf(world, kind, jan);
  const shown = async () =>
    (await ola.call(getMember, {params: {userId: jan.id}})).photos.map(({id}) => id);
  const report = (reason: 'fake' | 'underage' | 'scam', by: Actor = ola) =>
    by.call(reportMember, {body: {userId: jan.id, reason}});
  async function appeal(member = jan) {
    const [notice] = await noticesOf(member);
    await member.call(appealNotice, {params: {id: notice!.id}, body: OBJECTION});
    return (await readCase(moderator, await item('appeal'), 'appeal')).details;
  }
  const photo = {params: {userId: jan.id, photoId}};
  return {world, moderator, ola, jan, photoId, photo, item, shown, report, appeal};
}

test('a reported photo is taken down, stays down through an edit, and returns on appeal', async () => {
  const {moderator, jan, photoId, item, shown, report, appeal} = await start();
  await selfieSent(jan);
  await moderator.call(approveCase, {params: await item('verification'), body: {}});
  await report('fake');
  const grounds = {reason: 'not_own_photo', note: 'That is an actor.'} as const;
  await moderator.call(sanctionCase, {
    params: await item('report'),
    body: {action: 'take_down_photo', photoId, ...grounds},
  });
  expect(await shown()).toEqual([]);
  expect((await jan.call(getMe)).profile).toMatchObject({
    verified: false,
    reviewStatus: 'approved',
  });

  await jan.call(updateProfile, {body: {bio: 'A new text.'}});
  const edit = await readCase(moderator, await item('profile'), 'profile');
  expect(edit.details.notes).toMatchObject([{kind: 'photo_taken_down', ...grounds}]);
  await moderator.call(approveCase, {params: edit, body: {}});
  expect(await shown()).toEqual([]);

  expect(await appeal()).toMatchObject({photos: [{id: photoId}], reports: [{reason: 'fake'}]});
  await moderator.call(approveCase, {params: await item('appeal'), body: {}});
  expect(await shown()).toEqual([photoId]);
  expect((await jan.call(getMe)).profile?.verified).toBe(true);
});

test('restoring a photo from the file settles its appeal, and neither step happens twice', async () => {
  const {moderator, ola, jan, photoId, photo, shown, appeal} = await start();
  const body = {reason: 'advertising'} as const;
  const changed = {code: 'standing_changed'};
  await expect(
    moderator.call(takeDownMemberPhoto, {params: {userId: ola.id, photoId}, body}),
  ).rejects.toMatchObject(changed);
  await moderator.call(takeDownMemberPhoto, {...photo, body});
  await expect(moderator.call(takeDownMemberPhoto, {...photo, body})).rejects.toMatchObject(
    changed,
  );
  await appeal();

  await moderator.call(restoreMemberPhoto, photo);
  await expect(moderator.call(restoreMemberPhoto, photo)).rejects.toMatchObject(changed);
  expect(await shown()).toEqual([photoId]);
  expect(await queueOf(moderator)).toEqual([]);
  expect(await noticesOf(jan)).toMatchObject([{kind: 'photo_restored'}, {appeal: 'accepted'}]);
});

test('whoever reviews the edit after a take-down reads why, and can keep the old photo out', async () => {
  const {world, moderator, jan, photoId, item, shown} = await start();
  async function edit(bio: string) {
    world.clock.advance({minutes: 1});
    await jan.call(updateProfile, {body: {bio}});
    return readCase(moderator, await item('profile'), 'profile');
  }
  const takeDown = {reason: 'inappropriate_photo', note: 'The first photo.'} as const;
  await moderator.call(takeDownMember, {params: {userId: jan.id}, body: takeDown});
  const rejection = {reason: 'advertising', note: 'And no offers.'} as const;
  await moderator.call(rejectCase, {params: await edit('Buy my chairs.'), body: rejection});

  const second = await edit('I like chairs.');
  expect(second.details.notes).toMatchObject([rejection, takeDown]);
  const rejectedPhotos = [{photoId, reason: takeDown.reason}];
  await moderator.call(approveCase, {params: second, body: {rejectedPhotos}});
  expect(await shown()).toEqual([]);

  const third = await edit('And tables.');
  expect(third.details.notes).toMatchObject([{kind: 'photo_taken_down'}]);
  await moderator.call(approveCase, {params: third, body: {}});
  expect((await edit('And lamps.')).details.notes).toEqual([]);
  const {items} = await moderator.call(listMemberNotes, {params: {userId: jan.id}});
  expect(items.map(({note}) => note)).toEqual([null, rejection.note, takeDown.note]);
});

test('an appeal shows the outside report behind it, no dismissed one, and a changed birth date', async () => {
  const {world, moderator, jan, item, report, appeal} = await start();
  const {birthDate} = (await jan.call(getMe)).profile!;
  await jan.call(updateProfile, {body: {birthDate: '1980-02-03'}});
  await moderator.call(approveCase, {params: await item('profile'), body: {}});
  await report('fake');
  await moderator.call(dismissCase, {params: await item('report'), body: {}});
  const explanation = 'He is in my son’s class.';
  await world.stranger.call(reportWithoutAccount, {
    body: {reason: 'underage', location: `/members/${jan.id}`, explanation, goodFaith: true},
  });
  await moderator.call(sanctionCase, {
    params: await item('public_report'),
    body: {action: 'take_down', reason: 'underage'},
  });

  expect(await appeal()).toMatchObject({
    reports: [],
    publicReport: {explanation},
    earlierBirthDates: [birthDate],
  });
  const {items} = await moderator.call(listDecidedReports, {query: {userId: jan.id}});
  expect(items).toMatchObject([{outcome: 'upheld'}, {outcome: 'dismissed'}]);
  const params = {id: items[0]!.id};
  expect(await moderator.call(getDecidedReport, {params})).toMatchObject({explanation});
  await expect(moderator.call(reopenReport, {params})).rejects.toMatchObject({
    code: 'not_dismissed',
  });
});

test('an appeal from another account of a suspended mailbox shows the report behind the ban', async () => {
  const {world, moderator, jan, item, report} = await start();
  await report('scam');
  const body = {action: 'suspend', reason: 'scam'} as const;
  await moderator.call(sanctionCase, {params: await item('report'), body});

  const again = await world.account(jan.email.replace('@', '+2@'));
  const {notice} = await again.call(getSuspension);
  await again.call(appealNotice, {params: {id: notice!.id}, body: OBJECTION});

  const {details} = await readCase(moderator, await itemOf(world, 'appeal', again), 'appeal');
  expect(details.reports).toMatchObject([{reason: 'scam'}]);
});

test('a dismissed report returns to the queue, and joins one that was made since', async () => {
  const {world, moderator, item, report} = await start();
  await report('underage');
  const params = await item('report');
  await moderator.call(dismissCase, {params, body: {}});
  expect(await moderator.call(reopenReport, {params})).toEqual(params);
  await expect(moderator.call(reopenReport, {params})).rejects.toMatchObject({
    code: 'not_dismissed',
  });
  expect(await queueOf(moderator)).toEqual(['report Jan']);

  await moderator.call(dismissCase, {params, body: {}});
  world.clock.advance({minutes: 1});
  await report('fake', await world.approvedMember('Ewa'));
  const joined = await moderator.call(reopenReport, {params});
  const {details} = await readCase(moderator, joined, 'report');
  expect(details.reports.map(({reason}) => reason)).toEqual(['underage', 'fake']);
  expect(await queueOf(moderator)).toEqual(['report Jan']);
  const holds = await world.db.selectFrom('photoHolds').select('holderId as id').execute();
  expect(holds).toEqual([joined]);
});

test('look-up pages through namesakes, each once, and narrows them by town', async () => {
  const world = await startWorld();
  const moderator = await world.moderator();
  const lodz = searchTowns('Łódź')[0]!.id;
  const local = await world.approvedMember('Anna Maria', {cityId: lodz});
  await local.call(updateProfile, {body: {displayName: 'Anna Zofia'}});
  for (let number = 0; number < 21; number++)
    await world.member(`Anna ${'abc'[number % 3]}${'defghij'[number % 7]}`);
  const find = (query: string, cursor?: string) =>
    moderator.call(lookUpMembers, {body: {query, cursor}});

  const first = await find('anna');
  const second = await find('anna', first.nextCursor!);
  const ids = [...first.items, ...second.items].map(({userId}) => userId);
  expect([ids.length, new Set(ids).size, second.nextCursor]).toEqual([22, 22, null]);

  for (const query of ['anna lodz', 'Anna, Łódź', 'Anna Maria Łódź']) {
    expect((await find(query)).items).toMatchObject([
      {userId: local.id, age: expect.any(Number), photo: {thumbUrl: expect.any(String)}},
    ]);
  }
});
