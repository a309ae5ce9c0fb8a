import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {MemberCard} from '#contract/members/views';
import {space, Text} from '../../../components';
import {useSharedSentence} from '../../members';

/** Stands before a conversation's first message. */
export function Introduction({card}: {card: MemberCard}): ReactNode {
  return (
    <Text variant="caption" color="shared" center style={styles.sentence}>
      {useSharedSentence(card)}
    </Text>
  );
}

const styles = StyleSheet.create({sentence: {padding: space.lg}});
