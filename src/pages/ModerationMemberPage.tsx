import type {ReactNode} from 'react';
import {MemberFileScreen} from '../features/moderation';

export default function ModerationMemberPage(props: {userId: string}): ReactNode {
  return <MemberFileScreen {...props} />;
}
