import type {ReactNode} from 'react';
import {CaseScreen} from '../features/moderation';

export default function ModerationCasePage({id}: {id: string}): ReactNode {
  return <CaseScreen key={id} id={id} />;
}
