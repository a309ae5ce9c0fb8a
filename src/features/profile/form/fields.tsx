import type {ReactNode} from 'react';
import {answerLabel} from '#contract/catalogue/labels';
import {GENDERS, GOALS, OPTIONAL_ANSWERS, VALUES, type AnswerField} from '#contract/catalogue/ids';
import {ageOn, warsawDate} from '#contract/common/calendar';
import type {Wording} from '#contract/common/wording';
import {parseTypedDate, typedDateOf} from '#contract/profile/birthDate';
import {BIO_LENGTH, DISTANCE_KM, INTEREST_COUNT, VALUE_COUNT} from '#contract/profile/limits';
import {birthDateRule} from '#contract/profile/rules';
import {
  bind,
  Checkbox,
  ChipGroup,
  Column,
  RadioGroup,
  Row,
  Select,
  TextInput,
} from '../../../components';
import {useFormats, useSay, useTexts, type Form} from '../../../hooks';
import {serverNow} from '../../../services/clock';
import {useMe} from '../../auth';
import {InterestPicker} from '../fields/InterestPicker';
import {TownField} from '../fields/TownField';
import type {Draft} from './draft';

interface FieldsProps {
  form: Form<Draft>;
}

function useOptions() {
  const say = useSay();
  return <Id extends string>(ids: readonly Id[], labelOf: (id: Id) => Wording) =>
    ids.map(value => ({value, label: say(labelOf(value))}));
}

/** Says the date back in words, so that a swapped day and month is noticed. */
function BirthDateField({form}: FieldsProps) {
  const t = useTexts('profileForm');
  const say = useSay();
  const formats = useFormats();
  const field = bind(form, 'birthDate');
  const hidden = useMe().profile?.hideAge;
  const now = serverNow();
  const date = parseTypedDate(field.value);
  const problem = date && birthDateRule(now)(date);
  const understood = date &&
    !problem && {date: formats.calendarDate(date), age: ageOn(date, warsawDate(now))};
  return (
    <TextInput
      {...field}
      label={t('birthDate')}
      placeholder={t('birthDatePlaceholder')}
      hint={
        understood
          ? t(hidden ? 'birthDateReadHidden' : 'birthDateRead', understood)
          : t(hidden ? 'birthDateHidden' : 'birthDateHint')
      }
      error={problem ? say(problem) : field.error}
      inputMode="decimal"
      onBlur={() => date && field.onChange(typedDateOf(date))}
    />
  );
}

export function AboutFields({form}: FieldsProps): ReactNode {
  const t = useTexts('profileForm');
  const options = useOptions();
  return (
    <>
      <TextInput
        label={t('name')}
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        {...bind(form, 'displayName')}
      />
      <BirthDateField form={form} />
      <TownField label={t('town')} hint={t('townHint')} {...bind(form, 'town')} />
      <RadioGroup
        label={t('gender')}
        options={options(GENDERS, id => `catalogue:gender.${id}`)}
        {...bind(form, 'gender')}
      />
    </>
  );
}

export function SeekingFields({form}: FieldsProps): ReactNode {
  const t = useTexts('profileForm');
  const options = useOptions();
  return (
    <>
      <ChipGroup
        label={t('seekingGender')}
        options={options(GENDERS, id => `catalogue:soughtGender.${id}`)}
        {...bind(form, 'seekingGender')}
      />
      <Row gap="md" align="flex-start">
        {(['ageMin', 'ageMax'] as const).map(name => (
          <Column key={name} grow>
            <TextInput
              label={t(name)}
              inputMode="numeric"
              selectTextOnFocus
              {...bind(form, name)}
            />
          </Column>
        ))}
      </Row>
      <DistanceField form={form} />
      <RadioGroup
        label={t('goal')}
        options={options(GOALS, id => `catalogue:goal.${id}`)}
        {...bind(form, 'goal')}
      />
    </>
  );
}

const DISTANCES = [DISTANCE_KM.min, 25, 50, 100, 200, DISTANCE_KM.max];

const COUNTRY = 'country';

function DistanceField({form}: FieldsProps) {
  const t = useTexts('profileForm');
  const saved = form.initialValues.maxDistanceKm ?? DISTANCE_KM.min;
  const distances = [...new Set([...DISTANCES, saved])].sort((a, b) => a - b);
  const {maxDistanceKm, ownCountryOnly} = form.values;
  const choose = (reach: number | typeof COUNTRY | null) =>
    void form.setValues(values => ({
      ...values,
      maxDistanceKm: reach === COUNTRY ? null : reach,
      ownCountryOnly: reach === COUNTRY,
    }));
  return (
    <Select<number | typeof COUNTRY>
      label={t('distance')}
      placeholder={t('anywhere')}
      options={[
        {value: COUNTRY, label: t('myCountry')},
        ...distances.map(km => ({value: km, label: t('within', {km})})),
      ]}
      value={maxDistanceKm ?? (ownCountryOnly ? COUNTRY : null)}
      onChange={choose}
    />
  );
}

export function TasteFields({form}: FieldsProps): ReactNode {
  const t = useTexts('profileForm');
  const options = useOptions();
  return (
    <>
      <ChipGroup
        label={t('values')}
        aside={t('valuesChosen', {chosen: form.values.values.length, ...VALUE_COUNT})}
        options={options(VALUES, id => `catalogue:value.${id}`)}
        max={VALUE_COUNT.max}
        {...bind(form, 'values')}
      />
      <InterestPicker {...INTEREST_COUNT} {...bind(form, 'interests')} />
    </>
  );
}

export function AnswerFields({
  form,
  fields,
}: FieldsProps & {fields: readonly AnswerField[]}): ReactNode {
  const t = useTexts('profileForm');
  const common = useTexts('common');
  const label = useSay(form.values.gender);
  return fields.map(field => (
    <Select
      key={field}
      label={label(`catalogue:answerField.${field}`)}
      aside={common('optional')}
      placeholder={t('noAnswer')}
      options={OPTIONAL_ANSWERS[field].map(value => ({
        value,
        label: label(answerLabel(field, value)),
      }))}
      {...bind(form, field)}
      value={form.values[field] ?? null}
    />
  ));
}

export function BioField({form}: FieldsProps): ReactNode {
  const t = useTexts('profileForm');
  return (
    <TextInput
      label={t('bio')}
      placeholder={t('bioPlaceholder')}
      multiline
      limit={BIO_LENGTH.max}
      {...bind(form, 'bio')}
    />
  );
}

export function ConsentField({form}: FieldsProps): ReactNode {
  const t = useTexts('profileForm');
  return <Checkbox label={t('consent')} hint={t('consentHint')} {...bind(form, 'consent')} />;
}
