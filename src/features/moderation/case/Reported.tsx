import type {ReactNode} from 'react';
import type {ReportDetails} from '#contract/moderation/views';
import {Card, Text} from '../../../components';
import {useSay, useTexts} from '../../../hooks';
import {Fact} from './ProfileFacts';
import {Reports} from './Reports';

/** What members or someone from outside reported, with the evidence. */
export function Reported(details: ReportDetails): ReactNode {
  const t = useTexts('moderationCase');
  const say = useSay();
  return (
    <>
      {details.kind === 'public_report' && (
        <Card>
          <Text variant="heading" level={2}>
            {say(`moderation:reportReason.${details.reason}`)}
          </Text>
          <Fact wide label={t('location')}>
            {details.location}
          </Fact>
          <Fact wide label={t('explanation')}>
            {details.explanation}
          </Fact>
          <Fact wide label={t('sender')}>
            {details.senderName ?? t('anonymous')}
          </Fact>
        </Card>
      )}
      <Reports reports={details.reports} />
    </>
  );
}
