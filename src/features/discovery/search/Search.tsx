import {useNavigation} from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import {memo, useEffect, useMemo, useState, type ReactNode} from 'react';
import {countSearch, type SearchCount, type SearchRequest} from '#contract/discovery/endpoints';
import {activeFilters} from '#contract/discovery/filters';
import {listSavedSearches} from '#contract/discovery/savedSearches';
import {ageRangeRule} from '#contract/profile/rules';
import {
  Chip,
  FieldError,
  IconButton,
  RefreshButton,
  Row,
  Screen,
  StatusText,
  Text,
  WithSidePanel,
} from '../../../components';
import {
  useDebounced,
  useFormats,
  useIsWide,
  useNavigate,
  useQuery,
  useSay,
  useTexts,
} from '../../../hooks';
import {MemberList} from '../discover/MemberList';
import {criteria, filtersOf, type Criteria} from './criteria';
import {Filters} from './Filters';
import {NoResults} from './NoResults';
import {SaveSearchButton} from './SaveSearchButton';
import {readOptions, useResults} from './useResults';
import {useFilterWording} from './wording';

/** An alert's link names a saved search. It is applied once, and the address forgets it. */
function useLinkedSearch(id: string | undefined) {
  const navigation = useNavigation();
  const saved = useQuery(listSavedSearches, id ? {} : null).data?.items;
  useEffect(() => {
    if (!id || !saved) return;
    const linked = saved.find(candidate => candidate.id === id);
    if (linked) criteria.actions.applied(linked);
    navigation.dispatch({type: 'SET_PARAMS', payload: {params: {saved: undefined}}});
  }, [id, saved, navigation]);
}

function ActiveFilters() {
  const t = useTexts('search');
  const say = useSay();
  const {summaryOf} = useFilterWording();
  const current = criteria.useValue(state => state);
  const names = activeFilters(current.filters);
  const problem = ageRangeRule(current.filters);
  if (names.length === 0) return null;
  return (
    <>
      <Row wrap>
        {names.map(name => {
          const filter = summaryOf(name, current);
          return (
            <Chip
              key={name}
              icon={X}
              label={filter}
              aria-label={t('remove', {filter})}
              onPress={() => criteria.actions.removed(name)}
            />
          );
        })}
      </Row>
      <FieldError message={problem ? say(problem) : undefined} />
    </>
  );
}

interface ResultsProps {
  body: SearchRequest;
  saved: Criteria['saved'];
  tally?: SearchCount;
  recount: () => void;
}

const Results = memo(function Results({body, saved, tally, recount}: ResultsProps) {
  const t = useTexts('search');
  const formats = useFormats();
  const {found, newIds} = useResults(body, saved?.id);
  const list = {
    ...found,
    refresh() {
      found.refresh();
      recount();
    },
  };
  // The tally is asked for apart from the list, and must never contradict it.
  const shown = found.items?.length ?? 0;
  const count = found.isWhole ? shown : tally && Math.max(tally.count, shown);
  const header = (
    <>
      {saved && <Text variant="bodyStrong">{t('showingSaved', {name: saved.name})}</Text>}
      <ActiveFilters />
      <Row gap="none">
        <Row grow wrap gap="none" justify="space-between">
          <StatusText variant="bodyStrong">
            {count === undefined ? null : t('found', {count, number: formats.number(count)})}
          </StatusText>
          <SaveSearchButton findsNobody={count === 0} />
        </Row>
        <RefreshButton list={list} />
      </Row>
    </>
  );
  return (
    <MemberList list={list} newIds={newIds} header={header} empty={<NoResults tally={tally} />} />
  );
});

export function Search({savedId}: {savedId?: string}): ReactNode {
  const t = useTexts('search');
  const {open} = useNavigate();
  const [filtering, setFiltering] = useState(false);
  const wide = useIsWide();
  useLinkedSearch(savedId);

  const current = criteria.useValue(state => state);
  const settled = useDebounced(current);
  const body = useMemo(() => ({...filtersOf(settled), origin: settled.origin}), [settled]);
  const {data: tally, refetch: recount} = useQuery(countSearch, {body}, readOptions(body));
  const active = activeFilters(current.filters).length;

  return (
    <Screen
      title={t('title')}
      scroll={false}
      wide
      actions={
        <Row wrap>
          <IconButton
            variant="raised"
            icon={Bookmark}
            label={t('saved')}
            onPress={() => open('SavedSearches')}
          />
          {!wide && (
            <Chip
              icon={SlidersHorizontal}
              label={active > 0 ? t('filtersWithCount', {number: active}) : t('filters')}
              onPress={() => setFiltering(true)}
            />
          )}
        </Row>
      }
    >
      <WithSidePanel
        panel={
          <Filters count={tally?.count} isOpen={filtering} onClose={() => setFiltering(false)} />
        }
      >
        <Results body={body} saved={settled.saved} tally={tally} recount={recount} />
      </WithSidePanel>
    </Screen>
  );
}
