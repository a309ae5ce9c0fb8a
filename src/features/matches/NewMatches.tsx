import type {ReactNode} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {Section, space, Text, Touchable} from '../../components';
import {useNavigate, useTexts} from '../../hooks';
import {useConversationList} from '../chat';
import {MemberAvatar} from '../members';
import {useFreshMatches} from './unseenMatches';

const AVATAR = 64;

/** The matches in which neither has written yet. */
export function NewMatches(): ReactNode {
  const t = useTexts('matches');
  const {open} = useNavigate();
  const {items, loadMore} = useFreshMatches();
  // A first message reaches the inbox at once, and this list only when it is next read.
  const talking = useConversationList().items;
  const matches = items?.filter(({userId, isNew}) => isNew && !talking?.includes(userId));
  if (!matches?.length) return null;
  return (
    <Section title={t('new')}>
      <FlatList
        horizontal
        data={matches}
        keyExtractor={({userId}) => userId}
        onEndReached={loadMore}
        contentContainerStyle={styles.row}
        renderItem={({item: match}) => (
          <Touchable style={styles.match} onPress={() => open('Match', {userId: match.userId})}>
            <MemberAvatar member={match} size={AVATAR} />
            <Text variant="caption">{match.displayName}</Text>
          </Touchable>
        )}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {gap: space.lg},
  match: {alignItems: 'center', gap: space.xs},
});
