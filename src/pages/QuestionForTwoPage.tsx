import type {ReactNode} from 'react';
import {QuestionForTwo} from '../features/questions';
import type {RouteParams} from '../hooks';

export default function QuestionForTwoPage(params: RouteParams['QuestionForTwo']): ReactNode {
  return <QuestionForTwo {...params} />;
}
