import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import {useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {textRule} from '#contract/common/text';
import {LOOKUP_LENGTH, lookUpMembers} from '#contract/moderation/members';
import {
  EmptyState,
  ListRow,
  ListSkeleton,
  Photo,
  RowGroup,
  space,
  TextInput,
} from '../../../components';
import {useDebounced, useList, useTexts} from '../../../hooks';
import {useWhereAndSince} from './MemberHeading';
import {MoreButton} from './MoreButton';

const TYPING_PAUSE_MS = 250;

export function LookUp({onPick}: {onPick: (userId: string) => void}): ReactNode {
  const t = useTexts('moderationMember');
  const deskTexts = useTexts('moderation');
  const whereAndSince = useWhereAndSince();
  const [typed, setTyped] = useState('');
  const query = useDebounced(typed, TYPING_PAUSE_MS);
  const searchable = textRule(LOOKUP_LENGTH)(query) === null;
  const found = useList(lookUpMembers, searchable ? {body: {query}} : null, {holdPrevious: true});

  return (
    <>
      <TextInput
        label={t('search')}
        hint={t('searchHint')}
        icon={Search}
        autoCapitalize="none"
        autoCorrect={false}
        value={typed}
        onChange={setTyped}
      />
      {searchable && !found.items && !found.error && <ListSkeleton />}
      {searchable && found.items?.length === 0 && (
        <EmptyState icon={SearchX} title={t('nobodyTitle')} message={t('nobodyMessage')} />
      )}
      {searchable && !!found.items?.length && (
        <RowGroup>
          {found.items.map(member => (
            <ListRow
              key={member.userId}
              leading={<Photo photo={member.photo} size="thumb" style={styles.photo} />}
              title={[member.displayName ?? deskTexts('noName'), member.age]
                .filter(Boolean)
                .join(', ')}
              subtitle={`${t(member.standing)} · ${whereAndSince(member)}`}
              onPress={() => onPick(member.userId)}
            />
          ))}
        </RowGroup>
      )}
      {searchable && <MoreButton list={found} />}
    </>
  );
}

const styles = StyleSheet.create({photo: {width: 48, height: 60, borderRadius: space.sm}});
