import {likeMember, passMember, undoLike, undoPass} from '#contract/likes/endpoints';
import type {LikeSubject} from '#contract/likes/views';
import {getMember} from '#contract/members/endpoints';
import type {Choice, MemberCard} from '#contract/members/views';
import {useConfirm, useToast} from '../../components';
import {useTexts} from '../../hooks';
import {call, updateCards, updateQueries, type ApiError} from '../../services/http';
import {useProfile} from '../auth';

type Person = Pick<MemberCard, 'userId' | 'displayName'>;

/** Neither done nor refused when an incognito member chose to stay hidden. */
export interface Outcome {
  done?: true;
  error?: ApiError;
}

interface Choose {
  like: (member: Person, about?: LikeSubject) => Promise<Outcome>;
  pass: (member: Person) => Promise<Outcome>;
  undo: (member: Person, choice: 'liked' | 'passed') => Promise<Outcome>;
}

/** A long list keeps its place rather than reload, so its cards are corrected where they stand. */
export function showChoice(userId: string, choice: Choice | null): void {
  updateCards(userId, {choice});
  updateQueries(getMember, member => (member.userId === userId ? {...member, choice} : member));
}

/** Each says in a toast what was done, with Undo, and leaves a refusal to its caller. */
export function useChoose(): Choose {
  const t = useTexts('likes');
  const toast = useToast();
  const confirm = useConfirm();
  const {incognito, approved} = useProfile();

  const undo: Choose['undo'] = async ({userId}, choice) => {
    const {error} = await call(choice === 'liked' ? undoLike : undoPass, {params: {userId}});
    if (error) return {error};
    showChoice(userId, null);
    return {done: true};
  };

  function offerUndo(message: string, member: Person, choice: 'liked' | 'passed') {
    async function onPress() {
      const {error} = await undo(member, choice);
      toast(error?.message ?? t('undone'));
    }
    toast(message, {label: t('undo'), onPress});
  }

  return {
    undo,

    async like(member, about) {
      const {userId, displayName: name} = member;
      const question = {title: t('revealTitle'), message: t('revealMessage', {name})};
      if (incognito && !(await confirm({...question, confirmLabel: t('reveal')}))) return {};
      const {data, error} = await call(likeMember, {params: {userId}, body: {about}});
      if (error) return {error};
      showChoice(userId, data.matched ? 'matched' : 'liked');
      if (!data.matched) offerUndo(t(approved ? 'sent' : 'held', {name}), member, 'liked');
      return {done: true};
    },

    async pass(member) {
      const {userId, displayName: name} = member;
      const {error} = await call(passMember, {params: {userId}});
      if (error) return {error};
      showChoice(userId, 'passed');
      offerUndo(t('passedQuietly', {name}), member, 'passed');
      return {done: true};
    },
  };
}
