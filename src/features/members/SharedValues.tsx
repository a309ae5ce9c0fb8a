import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import type {MemberCard} from '#contract/members/views';
import {Row, Tag} from '../../components';
import {useSay} from '../../hooks';

export function SharedValues({member: {sharedValues}}: {member: MemberCard}): ReactNode {
  const say = useSay();
  if (sharedValues.length === 0) return null;
  return (
    <Row wrap gap="xs">
      {sharedValues.map(value => (
        <Tag key={value} label={say(`catalogue:value.${value}`)} tone="shared" icon={Check} />
      ))}
    </Row>
  );
}
