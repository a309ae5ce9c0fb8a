import type {OptionId, OptionOf, QuestionId} from '#contract/questions/catalogue';
import {useTexts} from '../../hooks';

type OptionKey = {[Id in QuestionId]: `question.${Id}.options.${OptionOf<Id>}`}[QuestionId];

interface QuestionWording {
  text: string;
  starter: string;
  labelOf: (option: OptionId) => string;
}

export function useQuestionWording(id: QuestionId): QuestionWording {
  const t = useTexts('questions');
  return {
    text: t(`question.${id}.text`),
    starter: t(`question.${id}.starter`),
    labelOf: option => t(`question.${id}.options.${option}` as OptionKey),
  };
}
