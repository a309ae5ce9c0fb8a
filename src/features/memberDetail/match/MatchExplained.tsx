import MessageCircle from 'lucide-react-native/icons/message-circle';
import type {ReactNode} from 'react';
import type {MemberDetail} from '#contract/members/endpoints';
import {Card, Column, ListRow, RowGroup, Section, Text} from '../../../components';
import {useSay} from '../../../hooks';
import {useProfile} from '../../profile';
import {useTexts} from '../texts';
import {comparePlans} from './comparePlans';
import {startersFor} from './starters';

export function PlanDifferences({member}: {member: MemberDetail}): ReactNode {
  const t = useTexts();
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
            <Column key={topic.en} gap="none" accessible>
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

export function Starters({
  member,
  onChoose,
}: {
  member: MemberDetail;
  onChoose: (text: string) => void;
}): ReactNode {
  const t = useTexts();
  const say = useSay();
  const starters = startersFor(useProfile(), member).map(say);
  return (
    <Section title={t('starters')} hint={t('startersHint')}>
      <RowGroup>
        {starters.map(text => (
          <ListRow key={text} icon={MessageCircle} title={text} onPress={() => onChoose(text)} />
        ))}
      </RowGroup>
    </Section>
  );
}
