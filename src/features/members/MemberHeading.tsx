import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {MemberCard} from '#contract/members/views';
import {Column, Icon, Row, Text} from '../../components';
import {useTexts} from '../../hooks';
import {nameAndAge} from './wording';

interface MemberHeadingProps {
  member: Pick<MemberCard, 'displayName' | 'age' | 'verified'>;
  facts: (string | null | undefined)[];
  /** Stands opposite the name. */
  aside?: string;
  /** Makes the name a large heading of this level. */
  level?: 1 | 2;
  /** The most lines for the name, and for the facts. */
  lines?: number;
}

/** "Jan, 36" with the badge, over a line of facts. */
export function MemberHeading({member, facts, aside, level, lines}: MemberHeadingProps): ReactNode {
  const t = useTexts('members');
  const {verified} = member;
  return (
    <Column gap="none">
      <Row wrap gap="xs" justify="space-between">
        <Row style={styles.name}>
          <Text
            variant={level ? 'title' : 'name'}
            level={level}
            numberOfLines={lines}
            style={styles.name}
          >
            {nameAndAge(member)}
          </Text>
          {verified && <Icon icon={BadgeCheck} size={20} color="shared" label={t('verified')} />}
        </Row>
        {!!aside && (
          <Text variant="captionStrong" color="shared" style={styles.name}>
            {aside}
          </Text>
        )}
      </Row>
      <Text variant="caption" color="muted" numberOfLines={lines}>
        {facts.filter(Boolean).join(' · ')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({name: {flexShrink: 1}});
