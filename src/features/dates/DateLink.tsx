import type {ReactNode} from 'react';
import {Button} from '../../components';
import {useFormats, useNavigate, useTexts} from '../../hooks';
import {useDate} from './dateCache';

/** Names a date by its start, and opens it. */
export function DateLink({dateId}: {dateId: string}): ReactNode {
  const t = useTexts('dates');
  const {dayAndTime} = useFormats();
  const {open} = useNavigate();
  const {data} = useDate(dateId);
  return (
    <Button
      compact
      variant="quiet"
      label={data ? `${t('date')}: ${dayAndTime(data.startsAt)}` : t('date')}
      onPress={() => open('Date', {dateId})}
    />
  );
}
