import {getMe} from '#contract/account/me';
import * as decided from '#contract/moderation/decidedReports';
import * as members from '#contract/moderation/members';
import * as queue from '#contract/moderation/queue';
import {updateProfile} from '#contract/profile/endpoints';
import * as notices from '#contract/moderationNotices/endpoints';
import {reportMember} from '#contract/reports/endpoints';
import {itemOf, noticesOf, suspended, takenDown} from '../support/moderation.ts';
import {sample, type Scenario, type Stage} from '../support/scenario.ts';
import {about} from '../support/ties.ts';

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

async function aDismissedReport(stage: Stage) {
  const report = await aReport(stage);
  await stage.moderator.call(queue.dismissCase, {...report, body: {}});
  return report;
}

async function aPhoto(stage: Stage) {
  const partner = await stage.partner();
  const {profile} = await partner.call(getMe);
  return {params: {userId: partner.id, photoId: profile!.photos[0]!.id}};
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

    sample(decided.listDecidedReports),
    sample(decided.getDecidedReport, aDismissedReport),
    sample(decided.reopenReport, aDismissedReport),

    sample(members.lookUpMembers, () => ({body: {query: 'an'}})),
    sample(members.getMemberFile, ({hero}) => about(hero)),
    sample(members.listMemberNotes, ({hero}) => about(hero)),
    sample(members.getAuditLog),
    sample(members.takeDownMemberPhoto, async stage => ({
      ...(await aPhoto(stage)),
      body: TAKE_DOWN,
    })),
    sample(members.restoreMemberPhoto, async stage => {
      const photo = await aPhoto(stage);
      await stage.moderator.call(members.takeDownMemberPhoto, {...photo, body: TAKE_DOWN});
      return photo;
    }),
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
    sample(members.restoreMember, async stage =>
      about(await takenDown(stage.moderator, await stage.partner())),
    ),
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
