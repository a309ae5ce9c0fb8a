import type {ReactNode} from 'react';
import type {MemberRef} from '#contract/members/views';
import {Photo} from '../../components';

interface MemberAvatarProps {
  member: Pick<MemberRef, 'photo'>;
  size?: number;
}

/** Hidden from screen readers, since the member's name always stands beside it. */
export function MemberAvatar({member, size = 52}: MemberAvatarProps): ReactNode {
  return (
    <Photo
      photo={member.photo}
      size="thumb"
      style={{width: size, height: size, borderRadius: size / 2}}
    />
  );
}
