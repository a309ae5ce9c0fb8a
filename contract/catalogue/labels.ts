import type {TextKey} from '../common/wording.ts';
import type {AnswerField, Answers} from './ids.ts';

/** The label of every answer to a field. It fails to compile while one has no text. */
type AnswerLabel = {
  [Field in AnswerField]: `catalogue:answer.${Field}.${NonNullable<Answers[Field]>}`;
}[AnswerField];

export function answerLabel<Field extends AnswerField>(
  field: Field,
  answer: NonNullable<Answers[Field]>,
): TextKey {
  return `catalogue:answer.${field}.${answer}` as AnswerLabel;
}
