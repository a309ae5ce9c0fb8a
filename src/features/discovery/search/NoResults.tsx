import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactNode} from 'react';
import type {SearchCount} from '#contract/discovery/endpoints';
import {activeFilters} from '#contract/discovery/filters';
import {EmptyState} from '../../../components';
import {useFormats, useTexts} from '../../../hooks';
import {criteria} from './criteria';
import {useFilterWording} from './wording';

/** Says which filter to widen, and how many members that would bring. */
export function NoResults({tally}: {tally: SearchCount | undefined}): ReactNode {
  const t = useTexts('search');
  const formats = useFormats();
  const {titleOf} = useFilterWording();
  const filtered = criteria.useValue(({filters}) => activeFilters(filters).length > 1);
  const {removed, cleared} = criteria.actions;

  function advice() {
    if (tally?.count !== 0) return {};
    if (tally.widen) {
      const {filter, count} = tally.widen;
      return {
        message: t('widen', {filter: titleOf(filter), count, number: formats.number(count)}),
        action: {label: t('removeIt'), onPress: () => removed(filter)},
      };
    }
    return filtered
      ? {message: t('widenSeveral'), action: {label: t('clear'), onPress: () => cleared()}}
      : {message: t('nobodyYet')};
  }

  return <EmptyState icon={SearchX} title={t('none')} {...advice()} />;
}
