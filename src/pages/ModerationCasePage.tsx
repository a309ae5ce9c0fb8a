import type {ReactNode} from 'react';
import {CaseScreen} from '../features/moderation';

export default function ModerationCasePage(props: {id: string}): ReactNode {
  return <CaseScreen {...props} />;
}
