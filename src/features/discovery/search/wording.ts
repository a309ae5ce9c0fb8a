import type {Gender, Goal, Interest, Value} from '#contract/catalogue/ids';
import {CHOICES, type Choice, type ChoiceField} from '#contract/discovery/choices';
import {activeFilters, type FilterName} from '#contract/discovery/filters';
import {AGE} from '#contract/profile/limits';
import type {Option} from '../../../components';
import {useSay, useTexts, useTownName} from '../../../hooks';
import {useProfile} from '../../auth';
import type {Criteria} from './criteria';

type ListFilter = ChoiceField | 'gender' | 'values' | 'interests';
type AnswerField = Exclude<ChoiceField, 'goal'>;
type Label =
  | {[Field in AnswerField]: `answer.${Field}.${Choice<Field>}`}[AnswerField]
  | `goal.${Goal}`
  | `soughtGender.${Gender}`
  | `value.${Value}`
  | `interest.${Interest}`;

const CATALOGUES = {goal: 'goal', gender: 'soughtGender', values: 'value', interests: 'interest'};

const NAMED_IN_SUMMARY = 2;

interface FilterWording {
  titleOf: (name: FilterName) => string;
  optionsOf: <Id extends string>(name: ListFilter, ids: readonly Id[]) => Option<Id>[];
  answersTo: (field: ChoiceField) => Option<string>[];
  /** A filter with what it is set to, short enough for a chip. */
  summaryOf: (name: FilterName, criteria: Criteria) => string;
  summariesOf: (criteria: Criteria) => string[];
}

function isAnswerField(name: string): name is AnswerField {
  return name !== 'goal' && name in CHOICES;
}

function labelOf(name: ListFilter, id: string) {
  return `catalogue:${isAnswerField(name) ? `answer.${name}` : CATALOGUES[name]}.${id}` as `catalogue:${Label}`;
}

export function useFilterWording(): FilterWording {
  const t = useTexts('search');
  const say = useSay();
  const townName = useTownName();
  const ownTown = useProfile().city;

  const titleOf = (name: FilterName) =>
    isAnswerField(name) ? say(`catalogue:answerField.${name}`) : t(name);
  const optionsOf: FilterWording['optionsOf'] = (name, ids) =>
    ids.map(value => ({value, label: say(labelOf(name, value))}));

  function summaryOf(name: FilterName, {filters, city, origin}: Criteria): string {
    if (name === 'hasPhotos' || name === 'verified') return t(name);
    if (name === 'activity') return t('activeWithin', {count: filters.activeWithinDays});
    if (name === 'country') return say(labelOf('settleIn', filters.country ?? ''));
    if (name === 'age') {
      return t(filters.ageMax ? 'ages' : 'agesFrom', {
        from: filters.ageMin ?? AGE.min,
        to: filters.ageMax,
      });
    }
    if (name === 'place') {
      const [place, km] = [townName(city ?? ownTown), filters.distanceKm];
      return km ? t(origin ? 'aroundMe' : 'around', {place, km}) : place;
    }
    const labels = optionsOf<string>(name, filters[name] ?? []).map(({label}) => label);
    const rest = labels.length - NAMED_IN_SUMMARY;
    const chosen = labels.slice(0, NAMED_IN_SUMMARY).join(', ') + (rest > 0 ? ` +${rest}` : '');
    // "Never" or "Anywhere" means little without its question.
    return isAnswerField(name) ? `${titleOf(name)}: ${chosen}` : chosen;
  }

  return {
    titleOf,
    optionsOf,
    summaryOf,
    summariesOf: criteria => activeFilters(criteria.filters).map(name => summaryOf(name, criteria)),
    answersTo: field => optionsOf<string>(field, CHOICES[field]),
  };
}
