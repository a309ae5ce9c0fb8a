import {useState} from 'react';
import {acceptDate, cancelDate, declineDate} from '#contract/dates/endpoints';
import {useConfirm, useToast} from '../../components';
import {useTexts} from '../../hooks';
import {call} from '../../services/http';
import {useSettle} from './useSettle';

const ENDPOINTS = {
  accept: acceptDate,
  decline: declineDate,
  withdraw: cancelDate,
  cancel: cancelDate,
};
type Answer = keyof typeof ENDPOINTS;

interface Answers {
  answer: (answer: Answer) => Promise<void>;
  /** The answer that is on its way to the server. */
  sending: Answer | undefined;
}

export function useAnswers(id: string): Answers {
  const t = useTexts('dates');
  const confirm = useConfirm();
  const toast = useToast();
  const settle = useSettle();
  const [sending, setSending] = useState<Answer>();

  function confirmed(answer: Exclude<Answer, 'accept'>) {
    return confirm({
      title: t(`${answer}Title`),
      message: t(`${answer}Message`),
      confirmLabel: t(answer),
      cancelLabel: t('back'),
      destructive: true,
    });
  }

  return {
    sending,
    async answer(answer) {
      if (sending || (answer !== 'accept' && !(await confirmed(answer)))) return;
      setSending(answer);
      const result = await call(ENDPOINTS[answer], {params: {id}});
      settle(result);
      // Among the pending ones, its card has just vanished.
      if (answer === 'accept' && !result.error) toast(t('nowUpcoming'));
      setSending(undefined);
    },
  };
}
