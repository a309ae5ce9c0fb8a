import type {ReactNode} from 'react';
import {useMemberMenu} from '../features/blocks';
import {FavouriteButton} from '../features/favourites';
import {FriendButton} from '../features/friends';
import {MemberProfile, useMember} from '../features/memberDetail';
import {useNavigate} from '../hooks';

export default function MemberPage({userId}: {userId: string}): ReactNode {
  const {back} = useNavigate();
  const member = useMember(userId);
  const displayName = member.data?.displayName ?? null;
  const openMenu = useMemberMenu({userId, displayName, onBlocked: back});
  return (
    <MemberProfile
      userId={userId}
      query={member}
      onOpenMenu={openMenu}
      actions={
        <>
          <FavouriteButton userId={userId} />
          <FriendButton userId={userId} />
        </>
      }
    />
  );
}
