import {cancelDate, declineDate} from '#contract/dates/endpoints';
import {useConfirm} from '../../components';
import {useFormats, useNow, useTexts} from '../../hooks';
import {call} from '../../services/http';
import {useDatesAhead} from './dateCache';
import {progressOf} from './progress';
import {useSettle} from './useSettle';

/**
 * Before a conversation is closed: offers to call off each of its dates that lies ahead. Gives
 * false if one could not be called off.
 */
export function useAskAboutDates(conversationId: string | undefined): () => Promise<boolean> {
  const t = useTexts('dates');
  const requests = useTexts('requests');
  const {dayAndTime} = useFormats();
  const confirm = useConfirm();
  const settle = useSettle();
  const now = useNow();
  const ahead = useDatesAhead().filter(
    date => date.conversationId === conversationId && progressOf(date, now).can('cancel'),
  );

  return async () => {
    for (const date of ahead) {
      const declines = progressOf(date, now).can('decline');
      const answer = date.status === 'accepted' ? 'cancel' : declines ? 'decline' : 'withdraw';
      const callsOff = await confirm({
        title: t(`${answer}Title`),
        message: t('outlastsClosing', {
          when: dayAndTime(date.startsAt),
          place: date.folded ? requests('hiddenPlace') : date.place,
        }),
        confirmLabel: t(answer),
        cancelLabel: t('keep'),
        destructive: true,
      });
      if (!callsOff) continue;
      if (!settle(await call(declines ? declineDate : cancelDate, {params: {id: date.id}})))
        return false;
    }
    return true;
  };
}
