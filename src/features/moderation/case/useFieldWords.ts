import {ANSWER_FIELD_LABELS, answerLabel} from '#contract/catalogue/answerLabels';
import type {AnswerField} from '#contract/catalogue/ids';
import {INTEREST_LABELS} from '#contract/catalogue/interestLabels';
import {GENDER_LABELS, GOAL_LABELS, PROMPT_LABELS, VALUE_LABELS} from '#contract/catalogue/labels';
import {townLabel} from '#contract/catalogue/townLabels';
import {ageOn, warsawDate} from '#contract/common/calendar';
import type {ReviewedField} from '#contract/profile/content';
import type {RevisionContent} from '#contract/profile/views';
import {useFormats, useSay} from '../../../hooks';
import {useCaseTexts} from './texts';

interface FieldWords {
  nameOf: (field: ReviewedField) => string;
  /** Empty for a field that was left out. */
  valueOf: (content: RevisionContent, field: ReviewedField) => string;
}

const isAnswer = (field: ReviewedField): field is AnswerField => field in ANSWER_FIELD_LABELS;

export function useFieldWords(): FieldWords {
  const t = useCaseTexts();
  const say = useSay();
  const formats = useFormats();

  function valueOf(content: RevisionContent, field: ReviewedField): string {
    if (isAnswer(field)) return content[field] ? say(answerLabel(field, content[field])) : '';
    switch (field) {
      case 'birthDate': {
        const age = ageOn(content.birthDate, warsawDate(new Date()));
        return t('age', {date: formats.calendarDate(content.birthDate), age});
      }
      case 'gender':
        return say(GENDER_LABELS[content.gender]);
      case 'cityId':
        return say(townLabel(content.city));
      case 'goal':
        return say(GOAL_LABELS[content.goal]);
      case 'values':
        return content.values.map(id => say(VALUE_LABELS[id])).join(', ');
      case 'interests':
        return content.interests.map(id => say(INTEREST_LABELS[id])).join(', ');
      case 'prompts':
        return content.prompts
          .map(({prompt, answer}) => `${say(PROMPT_LABELS[prompt])}: ${answer}`)
          .join('\n');
      default:
        return content[field] ?? '';
    }
  }
  return {
    valueOf,
    nameOf: (field: ReviewedField) =>
      isAnswer(field) ? say(ANSWER_FIELD_LABELS[field]) : t(field),
  };
}
