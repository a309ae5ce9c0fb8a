import type {ReactNode} from 'react';
import type {MemberDetail} from '#contract/members/endpoints';
import {Card, Column, Section, Text} from '../../../../components';
import {useSay, useTexts} from '../../../../hooks';
import {useProfile} from '../../../auth';
import {comparePlans} from './comparePlans';

export function PlanDifferences({member}: {member: MemberDetail}): ReactNode {
  const t = useTexts('memberDetail');
  const say = useSay();
  const {differences, unanswered} = comparePlans(useProfile(), member);
  const topics = unanswered.map(topic => say(topic).toLowerCase()).join(', ');
  return (
    <Section
      title={t('differences')}
      hint={differences.length === 0 ? t('noDifferences') : undefined}
    >
      {differences.length > 0 && (
        <Card>
          {differences.map(({topic, mine, theirs}) => (
            <Column key={topic} gap="none" accessible>
              <Text variant="captionStrong" color="notice">
                {say(topic)}
              </Text>
              <Text>
                <Text color="muted">{member.displayName}: </Text>
                {say(theirs)}
              </Text>
              <Text>
                <Text color="muted">{t('you')}: </Text>
                {say(mine)}
              </Text>
            </Column>
          ))}
        </Card>
      )}
      {!!topics && (
        <Text variant="caption" color="muted">
          {t('unanswered', {topics})}
        </Text>
      )}
    </Section>
  );
}
