import type {ReactNode} from 'react';
import {MyAnswers} from '../features/questions';

export default function QuestionsPage(): ReactNode {
  return <MyAnswers />;
}
