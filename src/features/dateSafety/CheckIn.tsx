import Clock from 'lucide-react-native/icons/clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactNode} from 'react';
import {endOf} from '#contract/dates/machine';
import {checkIn, checkInState} from '#contract/dateSafety/endpoints';
import type {DateView} from '#contract/dates/views';
import {Banner, Button, Text} from '../../components';
import {useFormats, useMutation, useNow, useOnline, useTexts} from '../../hooks';
import {useSettle} from '../dates';

const TONES = {
  not_started: 'neutral',
  awaited: 'notice',
  overdue: 'danger',
  safe: 'shared',
} as const;

export function CheckIn({date}: {date: DateView}): ReactNode {
  const t = useTexts('dateSafety');
  const {time} = useFormats();
  const online = useOnline();
  const settle = useSettle();
  const {run, isRunning} = useMutation(checkIn);
  const startsAt = new Date(date.startsAt);
  const checkedInAt = date.safety?.checkedInAt;
  const state = checkInState(startsAt, !!checkedInAt, useNow());
  const safe = state === 'safe';

  return (
    <>
      <Banner
        tone={TONES[state]}
        icon={safe ? ShieldCheck : Clock}
        message={t(state, {due: time(endOf(startsAt)), at: checkedInAt && time(checkedInAt)})}
      />
      {state !== 'not_started' && (
        <Button
          variant={safe ? 'secondary' : 'primary'}
          label={t(safe ? 'again' : 'imSafe')}
          disabled={!online}
          busy={isRunning}
          onPress={async () => settle(await run({params: {id: date.id}}))}
        />
      )}
      {!online && (state === 'awaited' || state === 'overdue') && (
        <Text variant="caption">{t('offline')}</Text>
      )}
    </>
  );
}
