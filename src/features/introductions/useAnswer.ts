import {useState} from 'react';
import {
  answerIntroduction,
  listIntroductions,
  type IntroductionAnswer,
} from '#contract/introductions/endpoints';
import type {MemberCard} from '#contract/members/views';
import {useToast} from '../../components';
import {useTexts} from '../../hooks';
import {call, updateQueries} from '../../services/http';

interface Answering {
  send: (answer: IntroductionAnswer) => Promise<void>;
  sending: IntroductionAnswer | null;
  problem: string | null;
}

export function useAnswer({userId, displayName}: MemberCard): Answering {
  const t = useTexts('introductions');
  const toast = useToast();
  const [sending, setSending] = useState<IntroductionAnswer | null>(null);
  const [problem, setProblem] = useState<string | null>(null);

  async function send(answer: IntroductionAnswer) {
    setSending(answer);
    const {data, error} = await call(answerIntroduction, {params: {userId}, body: {answer}});
    setSending(null);
    setProblem(error?.message ?? null);
    if (error) return;

    const passed = data.answer === 'not_for_me';
    if (passed) toast(t('passed', {name: displayName}));
    updateQueries(listIntroductions, page => ({
      ...page,
      items: page.items.flatMap(item => {
        if (item.member.userId !== userId) return item;
        return passed ? [] : data;
      }),
    }));
  }

  return {send, sending, problem};
}
