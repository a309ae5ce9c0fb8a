import type {ReactNode} from 'react';
import {FavouriteButton} from '../features/favourites';
import {FriendButton} from '../features/friends';
import {MemberProfile} from '../features/memberDetail';

export default function MemberPage({userId}: {userId: string}): ReactNode {
  return (
    <MemberProfile
      userId={userId}
      actions={
        <>
          <FavouriteButton userId={userId} />
          <FriendButton userId={userId} />
        </>
      }
    />
  );
}
