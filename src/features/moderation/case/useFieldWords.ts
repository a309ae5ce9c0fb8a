import {answerLabel} from '#contract/catalogue/labels';
import {OPTIONAL_ANSWERS, type AnswerField} from '#contract/catalogue/ids';
import {ageOn, warsawDate} from '#contract/common/calendar';
import type {ReviewedField} from '#contract/profile/content';
import type {RevisionContent} from '#contract/profile/views';
import {useFormats, useSay, useTexts, useTownName} from '../../../hooks';
import {serverNow} from '../../../services/clock';

interface FieldWords {
  nameOf: (field: ReviewedField) => string;
  /** Empty for a field that was left out. */
  valueOf: (content: RevisionContent, field: ReviewedField) => string;
}

const isAnswer = (field: ReviewedField): field is AnswerField => field in OPTIONAL_ANSWERS;

const FACTS = ['occupation', 'hometown', 'heightCm', 'languages'] as const;
const isFact = (field: ReviewedField): field is (typeof FACTS)[number] =>
  FACTS.some(fact => fact === field);

export function useFieldWords(): FieldWords {
  const t = useTexts('moderationCase');
  const say = useSay();
  const townName = useTownName();
  const formats = useFormats();

  function valueOf(content: RevisionContent, field: ReviewedField): string {
    if (isAnswer(field)) return content[field] ? say(answerLabel(field, content[field])) : '';
    switch (field) {
      case 'birthDate': {
        const age = ageOn(content.birthDate, warsawDate(serverNow()));
        return t('age', {date: formats.calendarDate(content.birthDate), age});
      }
      case 'gender':
        return say(`catalogue:gender.${content.gender}`);
      case 'cityId':
        return townName(content.city);
      case 'goal':
        return say(`catalogue:goal.${content.goal}`);
      case 'values':
        return content.values.map(id => say(`catalogue:value.${id}`)).join(', ');
      case 'interests':
        return content.interests.map(id => say(`catalogue:interest.${id}`)).join(', ');
      case 'prompts':
        return content.prompts
          .map(({prompt, answer}) => `${say(`catalogue:prompt.${prompt}`)}: ${answer}`)
          .join('\n');
      case 'captions':
        return (content.captions ?? []).map(({text}) => text).join('\n');
      case 'heightCm':
        return content.heightCm
          ? say({key: 'catalogue:centimetres', values: {cm: content.heightCm}})
          : '';
      case 'languages':
        return (content.languages ?? [])
          .map(id => say(`catalogue:answer.languages.${id}`))
          .join(', ');
      default:
        return content[field] ?? '';
    }
  }
  return {
    valueOf,
    nameOf: (field: ReviewedField) =>
      isAnswer(field) || isFact(field) ? say(`catalogue:answerField.${field}`) : t(field),
  };
}
