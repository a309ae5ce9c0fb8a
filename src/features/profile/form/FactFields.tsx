import type {ReactNode} from 'react';
import {BACKGROUND_FIELDS, SPOKEN_LANGUAGES} from '#contract/catalogue/ids';
import {FACT_LENGTH, LANGUAGE_COUNT} from '#contract/profile/limits';
import {bind, ChipGroup, TextInput} from '../../../components';
import {useSay, useTexts, type Form} from '../../../hooks';
import type {Draft} from './draft';
import {AnswerFields} from './fields';

export function FactFields({form}: {form: Form<Draft>}): ReactNode {
  const t = useTexts('profileForm');
  const common = useTexts('common');
  const say = useSay();
  return (
    <>
      {(['occupation', 'hometown'] as const).map(name => (
        <TextInput
          key={name}
          label={say(`catalogue:answerField.${name}`)}
          aside={common('optional')}
          hint={t(`${name}Hint`)}
          limit={FACT_LENGTH.max}
          {...bind(form, name)}
        />
      ))}
      <TextInput
        label={t('height')}
        aside={common('optional')}
        inputMode="numeric"
        {...bind(form, 'heightCm')}
      />
      <AnswerFields form={form} fields={BACKGROUND_FIELDS} />
      <ChipGroup
        label={t('languages')}
        aside={t('upTo', {max: LANGUAGE_COUNT.max})}
        options={SPOKEN_LANGUAGES.map(value => ({
          value,
          label: say(`catalogue:answer.languages.${value}`),
        }))}
        max={LANGUAGE_COUNT.max}
        {...bind(form, 'languages')}
      />
    </>
  );
}
