import {useState} from 'react';
import {acceptDate, cancelDate, declineDate} from '#contract/dates/endpoints';
import {useConfirm, useToast} from '../../components';
import {call} from '../../services/http';
import {refreshDates, showDate} from './dateCache';
import {useTexts} from './texts';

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
  const t = useTexts();
  const confirm = useConfirm();
  const toast = useToast();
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
      const {data, error} = await call(ENDPOINTS[answer], {params: {id}});
      setSending(undefined);
      if (data) return showDate(data);
      toast(error.message);
      // The other member may have acted first.
      refreshDates();
    },
  };
}
