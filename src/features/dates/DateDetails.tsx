import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type {ReactNode} from 'react';
import {getDateCalendar} from '#contract/dates/endpoints';
import type {DateView} from '#contract/dates/views';
import {Button, Loaded, Screen, useToast} from '../../components';
import {useDownload, useNow, useOnline, useTexts} from '../../hooks';
import {useDate} from './dateCache';
import {DateCardView} from './DateCard';
import {PartnerRow} from './PartnerRow';
import {progressOf} from './progress';
import {useAnswers} from './useAnswers';

function Details({date, children}: {date: DateView; children: ReactNode}) {
  const t = useTexts('dates');
  const toast = useToast();
  const disabled = !useOnline();
  const {answer, sending} = useAnswers(date.id);
  const download = useDownload(getDateCalendar);
  const {status, can} = progressOf(date, useNow());
  const liesAhead = status === 'accepted' && can('cancel');

  async function addToCalendar() {
    const error = await download.run(`${t('date')}.ics`, {params: {id: date.id}});
    if (error) toast(error.message);
  }

  return (
    <>
      <DateCardView date={date} partner={<PartnerRow partner={date.partner} />} leadsOn={false} />
      {liesAhead && (
        <Button
          variant="secondary"
          icon={CalendarPlus}
          label={t('calendar')}
          disabled={disabled}
          busy={download.isRunning}
          onPress={addToCalendar}
        />
      )}
      {children}
      {liesAhead && (
        <Button
          variant="danger"
          label={t('cancel')}
          disabled={disabled}
          busy={sending === 'cancel'}
          onPress={() => answer('cancel')}
        />
      )}
    </>
  );
}

interface DateDetailsProps {
  dateId: string;
  /** What other features add under the date. */
  children: (date: DateView) => ReactNode;
}

export function DateDetails({dateId, children}: DateDetailsProps): ReactNode {
  return (
    <Screen title={useTexts('dates')('date')}>
      <Loaded query={useDate(dateId)}>
        {date => <Details date={date}>{children(date)}</Details>}
      </Loaded>
    </Screen>
  );
}
