import Bookmark from 'lucide-react-native/icons/bookmark';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {useState, type ReactNode} from 'react';
import {activeFilters} from '#contract/discovery/filters';
import {
  changeSavedSearch,
  deleteSavedSearch,
  listSavedSearches,
  SAVED_SEARCHES_MAX,
  type SavedSearch,
} from '#contract/discovery/savedSearches';
import {
  EmptyState,
  IconButton,
  ListRow,
  ListSkeleton,
  Loaded,
  RowGroup,
  Screen,
  SwitchRow,
  Text,
  useActionSheet,
  useConfirm,
  useToast,
} from '../../components';
import {useMutation, useNavigate, useQuery} from '../../hooks';
import {criteria} from './criteria';
import {NameSheet} from './NameSheet';
import {useTexts} from './texts';
import {useFilterWording} from './wording';

const refreshes = [listSavedSearches];

function SavedSearchCard({saved}: {saved: SavedSearch}) {
  const t = useTexts();
  const toast = useToast();
  const confirm = useConfirm();
  const showMenu = useActionSheet();
  const {openTab} = useNavigate();
  const {summaryOf} = useFilterWording();
  const changing = useMutation(changeSavedSearch, {refreshes});
  const deleting = useMutation(deleteSavedSearch, {refreshes});
  const [renaming, setRenaming] = useState(false);
  const {id, name} = saved;
  const summary = activeFilters(saved.filters).map(filter => summaryOf(filter, saved));

  function apply() {
    criteria.actions.applied(saved);
    openTab('Search');
  }

  async function switchAlert(alert: boolean) {
    const {error} = await changing.run({params: {id}, body: {alert}});
    if (error) toast(error.message);
  }

  async function remove() {
    const question = {
      title: t('deleteTitle', {name}),
      confirmLabel: t('delete'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    const {error} = await deleting.run({params: {id}});
    if (error) toast(error.message);
  }

  const actions = [
    {label: t('rename'), onPress: () => setRenaming(true)},
    {label: t('delete'), onPress: remove, destructive: true},
  ];
  return (
    <>
      <RowGroup>
        <ListRow
          title={name}
          subtitle={summary.join(' · ') || t('everyone')}
          onPress={apply}
          actions={
            <IconButton
              icon={Ellipsis}
              label={t('optionsOf', {name})}
              onPress={() => showMenu({title: name, actions})}
            />
          }
        />
        <SwitchRow
          label={t('alert')}
          hint={t('alertHint')}
          value={saved.alert}
          onChange={switchAlert}
        />
      </RowGroup>
      {renaming && (
        <NameSheet
          title={t('rename')}
          initial={saved}
          onSave={body => changing.run({params: {id}, body})}
          onClose={() => setRenaming(false)}
        />
      )}
    </>
  );
}

export function SavedSearches(): ReactNode {
  const t = useTexts();
  const {openTab} = useNavigate();
  const query = useQuery(listSavedSearches, {}, {keep: 1});
  const toSearch = {label: t('openSearch'), onPress: () => openTab('Search')};
  return (
    <Screen title={t('saved')}>
      <Loaded query={query} skeleton={<ListSkeleton />}>
        {({items}) =>
          items.length === 0 ? (
            <EmptyState
              icon={Bookmark}
              title={t('noSaved')}
              message={t('noSavedHint')}
              action={toSearch}
            />
          ) : (
            <>
              {items.map(saved => (
                <SavedSearchCard key={saved.id} saved={saved} />
              ))}
              <Text variant="caption" color="muted" center>
                {t('savedCount', {number: items.length, max: SAVED_SEARCHES_MAX})}
              </Text>
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
