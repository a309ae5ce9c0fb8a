import {likeMember, passMember} from '#contract/likes/endpoints';
import type {LikeSubject} from '#contract/likes/views';
import {markMatchSeen} from '#contract/matches/endpoints';
import {getMember, type MemberDetail} from '#contract/members/endpoints';
import type {Character, Story} from '../cast.ts';

type Pointing = (profile: MemberDetail) => LikeSubject | undefined;

const atPhoto: Pointing = ({photos: [photo]}) => photo && {kind: 'photo', id: photo.id};
const atAnswer: Pointing = ({prompts: [first]}) => first && {kind: 'prompt', id: first.prompt};
const atValue: Pointing = ({values: [value]}) => value && {kind: 'value', id: value};

const about = ({id}: Character) => ({params: {userId: id}});

async function like(member: Character, other: Character, pointing?: Pointing) {
  const subject = pointing?.(await member.call(getMember, about(other)));
  await member.call(likeMember, {...about(other), body: {about: subject}});
}

async function match(member: Character, other: Character) {
  await like(other, member, atValue);
  await like(member, other);
  await member.call(markMatchSeen, about(other));
}

/**
 * Ola and Jan each have two likes to answer (liking back shows the celebration), a new match, a
 * like that is not returned and a pass. Ewa, whose trial is over, has a match that she cannot
 * write to.
 */
export const story: Story = async cast => {
  for (const [member, sought] of [
    [cast.ola, 'man'],
    [cast.jan, 'woman'],
  ] as const) {
    const partner = cast.extra(sought);
    await cast.hoursAgo(20, () => match(member, partner));
    await cast.hoursAgo(9, () => like(cast.extra(sought), member, atPhoto));
    await cast.hoursAgo(2, () => like(cast.extra(sought), member, atAnswer));
    await like(member, cast.extra(sought));
    await member.call(passMember, about(cast.extra(sought)));
    if (sought === 'man') await match(cast.ewa, partner);
  }
};
