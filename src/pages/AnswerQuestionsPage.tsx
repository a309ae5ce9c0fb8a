import type {ReactNode} from 'react';
import {AnswerQuestions} from '../features/questions';
import type {RouteParams} from '../hooks';

export default function AnswerQuestionsPage(params: RouteParams['AnswerQuestions']): ReactNode {
  return <AnswerQuestions {...params} />;
}
