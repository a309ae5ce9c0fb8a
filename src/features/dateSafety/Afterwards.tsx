import Heart from 'lucide-react-native/icons/heart';
import Lock from 'lucide-react-native/icons/lock';
import {useState, type ReactNode} from 'react';
import {giveDateFeedback} from '#contract/dateSafety/endpoints';
import type {DateView} from '#contract/dates/views';
import {Banner, Button, RadioGroup, Section} from '../../components';
import {useMutation, useNavigate, useOnline, useTexts} from '../../hooks';
import {useSettle} from '../dates';

type Answer = 'yes' | 'no' | null;

function Questions({dateId}: {dateId: string}) {
  const t = useTexts('dateSafety');
  const online = useOnline();
  const settle = useSettle();
  const {run, isRunning} = useMutation(giveDateFeedback);
  const [met, setMet] = useState<Answer>(null);
  const [again, setAgain] = useState<Answer>(null);
  const options = (['yes', 'no'] as const).map(value => ({value, label: t(value)}));
  const complete = met === 'no' || (met === 'yes' && again !== null);
  const body = {met: met === 'yes', again: met === 'yes' && again === 'yes'};

  return (
    <Section title={t('howWasIt')} hint={t('private')}>
      <RadioGroup label={t('met')} options={options} value={met} onChange={setMet} />
      {met === 'yes' && (
        <RadioGroup label={t('wouldAgain')} options={options} value={again} onChange={setAgain} />
      )}
      {complete && (
        <Button
          label={t('save')}
          disabled={!online}
          busy={isRunning}
          onPress={async () => settle(await run({params: {id: dateId}, body}))}
        />
      )}
    </Section>
  );
}

export function Afterwards({date: {id, partner, safety}}: {date: DateView}): ReactNode {
  const t = useTexts('dateSafety');
  const {open} = useNavigate();
  if (!safety?.feedback) return <Questions dateId={id} />;
  return safety.mutualYes ? (
    <Banner
      tone="accent"
      icon={Heart}
      title={t('mutual')}
      action={{
        label: t('proposeNext'),
        onPress: () => open('ProposeDate', {userId: partner.userId}),
      }}
    />
  ) : (
    <Banner
      tone="neutral"
      icon={Lock}
      message={t(safety.feedback.again ? 'savedYes' : 'savedNo')}
    />
  );
}
