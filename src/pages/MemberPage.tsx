import type {ReactNode} from 'react';
import {MemberMenuButton} from '../features/blocks';
import {FavouriteButton} from '../features/favourites';
import {FriendButton} from '../features/friends';
import {MemberProfile} from '../features/members';

export default function MemberPage({userId}: {userId: string}): ReactNode {
  return (
    <MemberProfile
      userId={userId}
      actions={({displayName}) => (
        <>
          <FavouriteButton userId={userId} />
          <FriendButton userId={userId} />
          <MemberMenuButton userId={userId} displayName={displayName} />
        </>
      )}
    />
  );
}
