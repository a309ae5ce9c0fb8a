import Ellipsis from 'lucide-react-native/icons/ellipsis';
import SearchIcon from 'lucide-react-native/icons/search';
import {useState, type ReactNode} from 'react';
import {commonErrors} from '#contract/common/errors';
import {
  changeSavedSearch,
  deleteSavedSearch,
  listSavedSearches,
  type SavedSearch,
} from '#contract/discovery/savedSearches';
import {
  IconButton,
  ListRow,
  RowGroup,
  SwitchRow,
  useActionSheet,
  useConfirm,
  useToast,
} from '../../../components';
import {useNavigate, useOnline, useTexts} from '../../../hooks';
import {call, updateQueries} from '../../../services/http';
import {criteria} from './criteria';
import {NameSheet, type Naming} from './NameSheet';
import {useFilterWording} from './wording';

/** Shows a change at once, and not one more round trip later. */
function show(update: (items: SavedSearch[]) => SavedSearch[]) {
  updateQueries(listSavedSearches, page => ({...page, items: update(page.items)}));
}

/** A switch that was left alone is not sent, since another device may have moved it meanwhile. */
function changedSince(before: Naming, {name, alert}: Naming): Partial<Naming> {
  return alert === before.alert ? {name} : {name, alert};
}

export function SavedSearchCard({saved}: {saved: SavedSearch}): ReactNode {
  const t = useTexts('search');
  const toast = useToast();
  const confirm = useConfirm();
  const showMenu = useActionSheet();
  const online = useOnline();
  const {openTab} = useNavigate();
  const {summariesOf} = useFilterWording();
  const [beforeRenaming, setBeforeRenaming] = useState<Naming>();
  const [sendingAlert, setSendingAlert] = useState<boolean>();
  const {id, name} = saved;

  function apply() {
    criteria.actions.applied(saved);
    openTab('Search');
  }

  async function change(body: Partial<Naming>) {
    const {data, error} = await call(changeSavedSearch, {params: {id}, body});
    if (data) show(items => items.map(item => (item.id === id ? data : item)));
    return {error};
  }

  async function switchAlert(alert: boolean) {
    if (sendingAlert !== undefined) return;
    setSendingAlert(alert);
    const {error} = await change({alert});
    setSendingAlert(undefined);
    if (error) toast(error.message);
  }

  async function remove() {
    const question = {
      title: t('deleteTitle', {name}),
      confirmLabel: t('delete'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    const {error} = await call(deleteSavedSearch, {params: {id}});
    const isGone = !error || error.code === commonErrors.not_found.code;
    if (isGone) show(items => items.filter(item => item.id !== id));
    else toast(error.message);
  }

  const actions = [
    {label: t('rename'), onPress: () => setBeforeRenaming(saved)},
    {label: t('delete'), onPress: remove, destructive: true},
  ];
  return (
    <>
      <RowGroup>
        <ListRow
          icon={SearchIcon}
          title={name}
          subtitle={summariesOf(saved).join(' · ') || t('everyone')}
          onPress={apply}
          actions={
            <IconButton
              icon={Ellipsis}
              label={t('optionsOf', {name})}
              disabled={!online}
              onPress={() => showMenu({title: name, actions})}
            />
          }
        />
        <SwitchRow
          label={t('alert')}
          hint={t('alertHint')}
          value={sendingAlert ?? saved.alert}
          disabled={!online}
          onChange={switchAlert}
        />
      </RowGroup>
      {beforeRenaming && (
        <NameSheet
          title={t('rename')}
          initial={beforeRenaming}
          onSave={naming => change(changedSince(beforeRenaming, naming))}
          onClose={() => setBeforeRenaming(undefined)}
        />
      )}
    </>
  );
}
