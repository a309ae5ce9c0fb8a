import type {ReactNode} from 'react';
import {AnswersCompared} from '../features/questions';

export default function ComparisonPage({userId}: {userId: string}): ReactNode {
  return <AnswersCompared userId={userId} />;
}
