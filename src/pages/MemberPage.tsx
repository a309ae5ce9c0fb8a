import type {ReactNode} from 'react';
import {MemberMenuButton, UnlessBlocked} from '../features/blocks';
import {FavouriteButton} from '../features/favourites';
import {FriendButton} from '../features/friends';
import {MemberProfile} from '../features/members';

export default function MemberPage({userId}: {userId: string}): ReactNode {
  return (
    <MemberProfile
      userId={userId}
      explainAbsence={notice => <UnlessBlocked userId={userId}>{notice}</UnlessBlocked>}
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
