import range from 'lodash/range';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState, type ReactNode} from 'react';
import {
  BACKGROUND_FIELDS,
  COUNTRIES,
  INTERESTS,
  LIFE_PLAN_FIELDS,
  VALUES,
} from '#contract/catalogue/ids';
import type {ChoiceField} from '#contract/discovery/choices';
import {activeFilters} from '#contract/discovery/filters';
import {REST_AFTER_DAYS} from '#contract/members/rest';
import {AGE} from '#contract/profile/limits';
import {ageRangeRule} from '#contract/profile/rules';
import {
  Button,
  Checkbox,
  ChipGroup,
  Column,
  FieldError,
  Row,
  Select,
  SidePanel,
} from '../../../components';
import {useFormats, useSay, useTexts} from '../../../hooks';
import {InterestPicker} from '../../profile';
import {useProfile} from '../../auth';
import {criteria} from './criteria';
import {PlaceFilter} from './PlaceFilter';
import {useFilterWording} from './wording';

const AGES = range(AGE.min, AGE.max + 1).map(value => ({value, label: String(value)}));
const ACTIVITY_DAYS = [1, 7, REST_AFTER_DAYS];
const VIEWS_AND_PLANS = ['religion', 'smoking', ...LIFE_PLAN_FIELDS] as const;
const FACTS = ['heightRange', 'languages', ...BACKGROUND_FIELDS] as const;

const {changed, cleared} = criteria.actions;
const useFilters = () => criteria.useValue(state => state.filters);

function AgeFilter() {
  const t = useTexts('search');
  const say = useSay();
  const filters = useFilters();
  const problem = ageRangeRule(filters);
  return (
    <Column gap="sm">
      <Row wrap gap="md" align="flex-end">
        {(['ageMin', 'ageMax'] as const).map(bound => (
          <Column key={bound} style={{flexGrow: 1, flexBasis: 130}}>
            <Select
              label={t(bound)}
              placeholder={t('anyAge')}
              options={AGES}
              value={filters[bound] ?? null}
              onChange={age => changed({[bound]: age ?? undefined})}
            />
          </Column>
        ))}
      </Row>
      <FieldError message={problem ? say(problem) : undefined} />
    </Column>
  );
}

function GenderFilter() {
  const t = useTexts('search');
  const {optionsOf} = useFilterWording();
  const sought = useProfile().seekingGender;
  const chosen = useFilters().gender;
  if (sought.length < 2) return null;
  return (
    <ChipGroup
      label={t('gender')}
      hint={t('genderHint')}
      options={optionsOf('gender', sought)}
      value={chosen?.length ? chosen : sought}
      onChange={gender => changed({gender: gender.length < sought.length ? gender : []})}
    />
  );
}

function ActivityFilter() {
  const t = useTexts('search');
  const days = useFilters().activeWithinDays;
  return (
    <Select
      label={t('activity')}
      placeholder={t('anyActivity')}
      options={ACTIVITY_DAYS.map(count => ({value: count, label: t('activeWithin', {count})}))}
      value={days ?? null}
      onChange={chosen => changed({activeWithinDays: chosen ?? undefined})}
    />
  );
}

function CountryFilter() {
  const t = useTexts('search');
  const {optionsOf} = useFilterWording();
  return (
    <Select
      label={t('country')}
      placeholder={t('anyCountry')}
      options={optionsOf('settleIn', COUNTRIES)}
      value={useFilters().country ?? null}
      onChange={country => changed({country: country ?? undefined})}
    />
  );
}

function ChoiceFilter({field}: {field: ChoiceField}) {
  const {titleOf, answersTo} = useFilterWording();
  const chosen = criteria.useValue(state => state.filters[field]);
  return (
    <ChipGroup<string>
      label={titleOf(field)}
      options={answersTo(field)}
      value={chosen ?? []}
      onChange={answers => changed({[field]: answers})}
    />
  );
}

/** Starts folded unless one of them is in use. */
function FoldedFilters({label, fields}: {label: string; fields: readonly ChoiceField[]}) {
  const filters = useFilters();
  const [unfolded, setUnfolded] = useState(() => fields.some(field => filters[field]?.length));
  if (unfolded) return fields.map(field => <ChoiceFilter key={field} field={field} />);
  return (
    <Button
      variant="secondary"
      icon={ChevronDown}
      label={label}
      onPress={() => setUnfolded(true)}
    />
  );
}

function Fields() {
  const t = useTexts('search');
  const {optionsOf} = useFilterWording();
  const filters = useFilters();
  return (
    <>
      <PlaceFilter />
      <CountryFilter />
      <AgeFilter />
      <ActivityFilter />
      <GenderFilter />
      <ChoiceFilter field="goal" />
      <ChoiceFilter field="childrenWanted" />
      <ChipGroup
        label={t('values')}
        aside={t('valuesHint')}
        options={optionsOf('values', VALUES)}
        value={filters.values ?? []}
        onChange={values => changed({values})}
      />
      <InterestPicker
        max={INTERESTS.length}
        value={filters.interests ?? []}
        onChange={interests => changed({interests})}
      />
      <Column gap="xs">
        {(['hasPhotos', 'verified'] as const).map(name => (
          <Checkbox
            key={name}
            label={t(name)}
            value={filters[name] ?? false}
            onChange={on => changed({[name]: on || undefined})}
          />
        ))}
      </Column>
      <FoldedFilters label={t('more')} fields={VIEWS_AND_PLANS} />
      <FoldedFilters label={t('facts')} fields={FACTS} />
    </>
  );
}

interface FiltersProps {
  /** How many members the filters find. */
  count?: number;
  /** On a phone, where they are a sheet. */
  isOpen: boolean;
  onClose: () => void;
}

/** Every change applies at once. */
export function Filters({count, isOpen, onClose}: FiltersProps): ReactNode {
  const t = useTexts('search');
  const formats = useFormats();
  const isClear = activeFilters(useFilters()).length === 0;
  const result = count
    ? t('show', {count, number: formats.number(count)})
    : t(count === 0 ? 'none' : 'showResults');
  const clear = (
    <Button
      variant="quiet"
      compact
      label={t('clear')}
      disabled={isClear}
      onPress={() => cleared()}
    />
  );
  const footer = (
    <Row wrap justify="center">
      {clear}
      <Button label={result} onPress={onClose} style={{flexGrow: 1}} />
    </Row>
  );
  return (
    <SidePanel title={t('filters')} action={clear} sheet={{visible: isOpen, onClose, footer}}>
      <Fields />
    </SidePanel>
  );
}
