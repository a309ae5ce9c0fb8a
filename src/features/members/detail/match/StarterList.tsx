import MessageCircle from 'lucide-react-native/icons/message-circle';
import type {ReactNode} from 'react';
import type {MemberDetail} from '#contract/members/endpoints';
import {ListRow, RowGroup, Section} from '../../../../components';
import {useSay, useTexts} from '../../../../hooks';
import {useProfile} from '../../../auth';
import {startersFor} from './starters';

export function StarterList({
  member,
  onChoose,
}: {
  member: MemberDetail;
  onChoose: (text: string) => void;
}): ReactNode {
  const t = useTexts('memberDetail');
  const say = useSay();
  const starters = startersFor(useProfile(), member, say);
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
