import type {ReactNode} from 'react';
import {Answered} from '../features/discovery';
import {WithChoices} from '../features/likes';

export default function AnsweredPage(): ReactNode {
  return (
    <WithChoices>
      <Answered />
    </WithChoices>
  );
}
