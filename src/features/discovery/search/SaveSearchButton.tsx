import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import {useState, type ReactNode} from 'react';
import {textLength} from '#contract/common/text';
import {listSavedSearches, saveSearch, SEARCH_NAME_LENGTH} from '#contract/discovery/savedSearches';
import {Button, useToast} from '../../../components';
import {useMutation, useTexts} from '../../../hooks';
import {criteria, filtersOf, isSameSearch} from './criteria';
import {NameSheet, type Naming} from './NameSheet';
import {useFilterWording} from './wording';

/** As many of the filters as a name has room for. */
function suggestedName(summaries: string[]): string {
  return summaries.reduce((name, summary) => {
    const longer = name ? `${name}, ${summary}` : summary;
    return textLength(longer) <= SEARCH_NAME_LENGTH.max ? longer : name;
  }, '');
}

/** A search that finds nobody is worth saving only for its alert, which then starts switched on. */
export function SaveSearchButton({findsNobody}: {findsNobody: boolean}): ReactNode {
  const t = useTexts('search');
  const toast = useToast();
  const {summariesOf} = useFilterWording();
  const current = criteria.useValue(state => state);
  const filters = filtersOf(current);
  const saving = useMutation(saveSearch);
  const listing = useMutation(listSavedSearches);
  const [initial, setInitial] = useState<Naming & {filters: typeof filters}>();

  async function start() {
    const stored = (await listing.run()).data?.items;
    const same = stored?.find(saved => isSameSearch(saved.filters, filters));
    const name = suggestedName(summariesOf({filters, city: current.city})) || t('everyone');
    setInitial(same ?? {name, alert: findsNobody, filters});
  }

  async function save({name, alert}: Naming) {
    // A switch that was off and left alone says nothing, so an alert set elsewhere stays on.
    const choice = alert || initial?.alert ? {alert} : {};
    const body = {name, filters: initial?.filters ?? filters, ...choice};
    const result = await saving.run({body});
    if (!result.error) toast(t('savedToast'));
    return result;
  }

  return (
    <>
      <Button
        variant="quiet"
        compact
        icon={BookmarkPlus}
        label={t('saveShort')}
        aria-label={t('save')}
        busy={listing.isRunning}
        onPress={start}
      />
      {initial && (
        <NameSheet
          title={t('save')}
          hint={current.origin && t('savedWithoutPosition')}
          initial={initial}
          onSave={save}
          onClose={() => setInitial(undefined)}
        />
      )}
    </>
  );
}
