import type {ReactNode} from 'react';
import type {DateView} from '#contract/dates/views';
import {Button, Card, Divider, makeStyles, Skeleton, Text} from '../../components';
import {useNavigate, useNow, useTexts} from '../../hooks';
import {ScamWarning} from '../scams';
import {DateAnswers} from './DateAnswers';
import {useDate} from './dateCache';
import {DateSummary} from './DateSummary';
import {progressOf, type DateProgress} from './progress';

/** Names the way to the date's own page by what waits there. */
function nextStep({safety}: DateView, {status, started}: DateProgress) {
  if (!safety || (status === 'cancelled' && !safety.share)) return null;
  if (started && safety.share && !safety.checkedInAt) return 'checkIn';
  return status === 'done' && !safety.feedback ? 'howWasIt' : 'details';
}

interface DateCardViewProps {
  date: DateView;
  /** Above the date, where the screen does not already say who it is with. */
  partner?: ReactNode;
  /** False on the date's own page. */
  leadsOn?: boolean;
  /** False in a conversation, where the warning stands under the message. */
  warns?: boolean;
}

export function DateCardView({
  date,
  partner,
  leadsOn = true,
  warns = true,
}: DateCardViewProps): ReactNode {
  const t = useTexts('dates');
  const styles = useStyles();
  const {open} = useNavigate();
  const progress = progressOf(date, useNow());
  const step = leadsOn && nextStep(date, progress);
  return (
    <Card
      role="group"
      aria-label={date.folded ? t('date') : `${t('date')}: ${date.place}`}
      style={date.highlighted && progress.status === 'proposed' && styles.highlighted}
    >
      {partner}
      {!!partner && <Divider />}
      <DateSummary date={date} progress={progress} />
      {warns && date.warning && (
        <ScamWarning
          warning={date.warning}
          onReport={() =>
            open('Report', {userId: date.partner.userId, conversationId: date.conversationId})
          }
        />
      )}
      <DateAnswers key={date.id} date={date} progress={progress} />
      {step && (
        <Button
          compact
          variant="secondary"
          label={t(step)}
          onPress={() => open('Date', {dateId: date.id})}
        />
      )}
    </Card>
  );
}

/** A proposal inside a conversation. */
export function DateCard({dateId}: {dateId: string}): ReactNode {
  const t = useTexts('dates');
  const common = useTexts('common');
  const {data, error, refetch} = useDate(dateId);
  if (data) return <DateCardView date={data} warns={false} />;
  return error ? (
    <Card>
      <Text color="muted">{t('notLoaded')}</Text>
      <Button compact variant="secondary" label={common('retry')} onPress={refetch} />
    </Card>
  ) : (
    <Card accessible role="progressbar" aria-label={common('loading')}>
      <Skeleton width="50%" height={14} />
      <Skeleton width="85%" height={24} />
      <Skeleton width="65%" height={16} />
    </Card>
  );
}

const useStyles = makeStyles(colors => ({
  highlighted: {borderColor: colors.accent, borderWidth: 2},
}));
