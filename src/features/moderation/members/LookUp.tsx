import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import {useState, type ReactNode} from 'react';
import {textRule} from '#contract/common/text';
import {LOOKUP_LENGTH, lookUpMembers} from '#contract/moderation/members';
import {EmptyState, ListRow, ListSkeleton, Loaded, RowGroup, TextInput} from '../../../components';
import {useDebounced, useQuery, useTexts} from '../../../hooks';
import {useWhereAndSince} from './MemberHeading';

const TYPING_PAUSE_MS = 250;

export function LookUp({onPick}: {onPick: (userId: string) => void}): ReactNode {
  const t = useTexts('moderationMember');
  const deskTexts = useTexts('moderation');
  const whereAndSince = useWhereAndSince();
  const [typed, setTyped] = useState('');
  const query = useDebounced(typed, TYPING_PAUSE_MS);
  const searchable = textRule(LOOKUP_LENGTH)(query) === null;
  const found = useQuery(lookUpMembers, searchable ? {body: {query}} : null, {holdPrevious: true});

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
      {searchable && (
        <Loaded query={found} skeleton={<ListSkeleton />}>
          {({items}) =>
            items.length === 0 ? (
              <EmptyState icon={SearchX} title={t('nobodyTitle')} message={t('nobodyMessage')} />
            ) : (
              <RowGroup>
                {items.map(member => (
                  <ListRow
                    key={member.userId}
                    title={member.displayName ?? deskTexts('noName')}
                    subtitle={`${t(member.standing)} · ${whereAndSince(member)}`}
                    onPress={() => onPick(member.userId)}
                  />
                ))}
              </RowGroup>
            )
          }
        </Loaded>
      )}
    </>
  );
}
