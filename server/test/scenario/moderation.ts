import {randomUUID} from 'node:crypto';
import * as members from '#contract/moderation/members';
import * as queue from '#contract/moderation/queue';
import {updateProfile} from '#contract/profile/endpoints';
import * as notices from '#contract/moderationNotices/endpoints';
import {reportMember, reportWithoutAccount} from '#contract/reports/endpoints';
import {drawPose, getVerification, sendSelfie} from '#contract/verification/endpoints';
import {say} from '../support/chat.ts';
import {itemOf, noticesOf, picture, selfieSent, suspended} from '../support/moderation.ts';
import {sample, type Scenario, type Stage} from '../support/scenario.ts';

const about = ({id}: {id: string}) => ({params: {userId: id}});
const TAKE_DOWN = {reason: 'advertising'} as const;

async function anEdit(stage: Stage) {
  const partner = await stage.partner();
  await partner.call(updateProfile, {body: {bio: 'An edit to review.'}});
  return {params: await itemOf(stage.world, 'profile', partner)};
}

async function aReport(stage: Stage) {
  const [reporter, reported] = [await stage.partner(), await stage.partner()];
  await reporter.call(reportMember, {body: {userId: reported.id, reason: 'fake'}});
  return {params: await itemOf(stage.world, 'report', reported)};
}

async function takenDown(stage: Stage) {
  const partner = await stage.partner();
  await stage.moderator.call(members.takeDownMember, {...about(partner), body: TAKE_DOWN});
  return partner;
}

export const scenario: Scenario = {
  samples: [
    sample(queue.getQueue),
    sample(queue.getCase, anEdit),
    sample(queue.claimCase, anEdit),
    sample(queue.releaseCase, anEdit),
    sample(queue.approveCase, async stage => ({...(await anEdit(stage)), body: {}})),
    sample(queue.rejectCase, async stage => ({
      ...(await anEdit(stage)),
      body: {reason: 'advertising' as const, note: 'Please remove the offer.'},
    })),
    sample(queue.dismissCase, async stage => ({...(await aReport(stage)), body: {reportsSeen: 1}})),
    sample(queue.sanctionCase, async stage => ({
      ...(await aReport(stage)),
      body: {...TAKE_DOWN, action: 'take_down' as const},
    })),

    sample(members.lookUpMembers, () => ({body: {query: 'an'}})),
    sample(members.getMemberFile, ({hero}) => about(hero)),
    sample(members.getAuditLog),
    sample(members.suspendMember, async stage => ({
      ...about(await stage.partner()),
      body: {reason: 'scam' as const},
    })),
    sample(members.liftSuspension, async stage =>
      about(await suspended(stage.moderator, await stage.partner())),
    ),
    sample(members.takeDownMember, async stage => ({
      ...about(await stage.partner()),
      body: TAKE_DOWN,
    })),
    sample(members.restoreMember, async stage => about(await takenDown(stage))),

    sample(
      reportMember,
      async stage => {
        const [reporter, reported] = [await stage.partner(), await stage.partner()];
        const {conversationId} = await say(reported, reporter, 'Hello');
        const body = {userId: reported.id, conversationId, clientId: randomUUID(), text: 'Rude.'};
        return {as: reporter, body: {...body, reason: 'offensive' as const}};
      },
      {ownIdInBody: true},
    ),
    sample(reportWithoutAccount, () => ({
      body: {
        reason: 'fake' as const,
        location: 'Jan from Kraków',
        explanation: 'He uses my photos.',
        name: 'Adam Nowak',
        email: `${randomUUID()}@example.test`,
        goodFaith: true as const,
      },
    })),

    sample(notices.listNotices),
    sample(notices.getSuspension),
    sample(notices.markNoticesRead, () => ({body: {ids: [randomUUID()]}})),
    sample(notices.getScamAlert, async stage => about(await stage.partner()), {
      openToOthers: 'The id names a member, and each caller learns only of their own warning.',
    }),
    sample(notices.appealNotice, async stage => {
      const partner = await takenDown(stage);
      const [notice] = await noticesOf(partner);
      return {as: partner, params: {id: notice!.id}, body: {text: 'It was not an advert.'}};
    }),

    sample(getVerification),
    sample(drawPose, async stage => ({as: await stage.partner(), body: {faceOnly: true}})),
    sample(sendSelfie, async stage => {
      const partner = await stage.partner();
      const {id} = (await partner.call(drawPose, {body: {}})) as {id: string};
      return {as: partner, params: {id}, file: await picture(1).toBuffer()};
    }),
  ],

  async live(stage, {secret, theirs}) {
    const {world, hero, moderator} = stage;
    const partner = await stage.partner();
    await hero.call(reportMember, {body: {userId: partner.id, reason: 'fake'}});
    await moderator.call(queue.dismissCase, {params: await itemOf(world, 'report', partner)});
    await partner.call(reportMember, {body: {userId: hero.id, reason: 'other', text: theirs}});

    await moderator.call(members.takeDownMember, {
      ...about(hero),
      body: {...TAKE_DOWN, note: secret},
    });
    const [notice] = await noticesOf(hero);
    await hero.call(notices.appealNotice, {
      params: {id: notice!.id},
      body: {text: `I object: ${secret}`},
    });
    await moderator.call(queue.approveCase, {params: await itemOf(world, 'appeal', hero)});
    await selfieSent(hero);
  },

  keeps: {
    'cases.user_id': 'A report stays open for a moderator after its subject leaves.',
    'reports.profile': 'The profile as it was reported is evidence.',
    'reports.photos': 'So are its photos.',
    photo_holds: 'Keeps the files of the photos that are evidence.',
    'audit_log.user_id': 'Sanctions and the outcomes of reports stay with the evidence.',
    former_members: 'Marks that a report, ban or block outlives the account.',
    past_addresses: 'The keyed hash by which a returning member is recognised.',
    'former_blocks.former_id': 'Blocks that would pass to a new account with the same address.',
  },
};
