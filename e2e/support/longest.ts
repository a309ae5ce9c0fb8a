import {randomUUID} from 'node:crypto';
import {INTERESTS, PROMPTS, SPOKEN_LANGUAGES} from '#contract/catalogue/ids';
import {markRead} from '#contract/chat/endpoints';
import {MESSAGE_LENGTH} from '#contract/chat/rules';
import {NOTE_LENGTH, PLACE_LENGTH} from '#contract/dates/rules';
import {saveSearch, SEARCH_NAME_LENGTH} from '#contract/discovery/savedSearches';
import {sanctionCase} from '#contract/moderation/queue';
import {
  BIO_LENGTH,
  FACT_LENGTH,
  LANGUAGE_COUNT,
  INTEREST_COUNT,
  NAME_LENGTH,
  PROMPT_ANSWER_LENGTH,
  PROMPTS_MAX,
} from '#contract/profile/limits';
import {reportMember} from '#contract/reports/endpoints';
import {blockMember} from '#contract/blocks/endpoints';
import {addFavourite} from '#contract/favourites/endpoints';
import {requestFriendship} from '#contract/friends/endpoints';
import {likeMember} from '#contract/likes/endpoints';
import {markMatchSeen} from '#contract/matches/endpoints';
import {setAnswer} from '#contract/questions/endpoints';
import {answerForTwo} from '#contract/questions/forTwo';
import {makeIntroductions} from '../../server/src/features/introductions/index.ts';
import {allTowns} from '../../server/src/features/towns/index.ts';
import {say} from '../../server/test/support/chat.ts';
import {giveCoins} from '../../server/test/support/coins.ts';
import {acceptedDate, proposedDate} from '../../server/test/support/dating.ts';
import {itemOf, noticesOf} from '../../server/test/support/moderation.ts';
import type {Facts} from '../../server/test/support/people.ts';
import type {World} from '../../server/test/support/world.ts';

/** Words that hardly fit a line, up to the limit. */
const filling = ({max}: {max: number}) =>
  'Konstantynopolitańczykowianeczka '.repeat(max).slice(0, max - 1) + '.';

/** One word of the widest letter. */
export const named = (name: string) => name.padEnd(NAME_LENGTH.max, 'W');

export const LONGEST: Facts = {
  language: 'pl',
  cityId: allTowns().reduce((a, b) => (b.name.length > a.name.length ? b : a)).id,
  bio: filling(BIO_LENGTH),
  values: ['responsibility', 'curiosity', 'humour', 'independence', 'patience'],
  interests: INTERESTS.slice(0, INTEREST_COUNT.max),
  prompts: PROMPTS.slice(-PROMPTS_MAX).map(prompt => ({
    prompt,
    answer: filling(PROMPT_ANSWER_LENGTH),
  })),
  religion: 'other_christian',
  maritalStatus: 'annulled',
  faithPractice: 'central',
  occupation: filling(FACT_LENGTH),
  hometown: filling(FACT_LENGTH),
  heightCm: 199,
  languages: SPOKEN_LANGUAGES.slice(-LANGUAGE_COUNT.max),
  education: 'bachelor',
  settleIn: 'US',
};

/** People with something on every page, all of it as long as the limits allow. */
export async function gatherLongest(world: World) {
  const moderator = await world.moderator();
  const member = await world.submit(moderator, named('Ola'), {...LONGEST, gender: 'woman'});
  await world.approve(member);
  const partner = await world.approvedMember(named('Jan'), {...LONGEST, goal: 'friendship'});
  const [blocked, banned] = [
    await world.approvedMember(named('Kuba'), LONGEST),
    await world.approvedMember(named('Marek'), LONGEST),
  ];
  const newcomer = await world.account();
  const toPartner = {params: {userId: partner.id}};

  await member.call(blockMember, {params: {userId: blocked.id}});
  await member.call(reportMember, {
    body: {userId: banned.id, clientId: randomUUID(), reason: 'scam'},
  });
  const reported = await itemOf(world, 'report', banned);
  await (
    await world.moderator(2)
  ).call(sanctionCase, {
    params: reported,
    body: {action: 'suspend', reason: 'scam', reportsSeen: 1},
  });
  const [notice] = await noticesOf(member);

  await world.approvedMember(named('Piotr'), LONGEST);
  await makeIntroductions.run(world.deps, {});
  await member.call(addFavourite, toPartner);
  await partner.call(requestFriendship, {params: {userId: member.id}});
  const liking = {
    params: {userId: member.id},
    body: {about: {kind: 'prompt', id: PROMPTS.at(-1)!}},
  } as const;
  const [admirer, match] = [
    await world.approvedMember(named('Adam'), LONGEST),
    await world.approvedMember(named('Olek'), LONGEST),
  ];
  await admirer.call(likeMember, liking);
  await say(admirer, member, 'Ty idiotko');
  await match.call(likeMember, liking);
  await member.call(likeMember, {params: {userId: match.id}, body: {}});
  await member.call(markMatchSeen, {params: {userId: match.id}});
  for (const [person, answer] of [
    [member, 'little'],
    [partner, 'corner'],
  ] as const) {
    const body = {answer, accepted: ['corner'], importance: 3};
    await person.call(setAnswer, {params: {questionId: 'privacy'}, body});
  }
  await giveCoins(world, member, 400);
  await member.call(saveSearch, {
    body: {name: filling(SEARCH_NAME_LENGTH), filters: {religion: ['other_christian']}},
  });

  const plan = {place: filling(PLACE_LENGTH), note: filling(NOTE_LENGTH)};
  await say(partner, member, filling(MESSAGE_LENGTH));
  const date = await acceptedDate(world, partner, member, plan);
  await proposedDate(world, partner, member, {...plan, inHours: 48});
  await partner.call(answerForTwo, {
    body: {recipientId: member.id, clientId: randomUUID(), questionId: 'makingUp', text: 'Herbata'},
  });
  const {conversationId, seq} = await say(partner, member, 'Wyślesz mi kod BLIK?');
  // A conversation opens at its first unread message, which is to be the one with a warning.
  await member.call(markRead, {params: {id: conversationId}, body: {seq: seq - 1}});

  const waiting = await itemOf(world, 'profile', await world.member(named('Ewa'), LONGEST));
  return {
    member,
    partner,
    match,
    newcomer,
    banned,
    dateId: date.params.id,
    noticeId: notice!.id,
    caseId: waiting.id,
  };
}
