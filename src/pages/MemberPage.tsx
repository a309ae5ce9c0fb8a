import type {ReactNode} from 'react';
import {MemberMenuButton, UnlessBlocked} from '../features/blocks';
import {FavouriteButton} from '../features/favourites';
import {FriendButton} from '../features/friends';
import {ChoiceButtons, LikePartButton} from '../features/likes';
import {MatchCelebration} from '../features/matches';
import {MemberProfile} from '../features/members';
import {AgreementEntry} from '../features/questions';

export default function MemberPage({userId}: {userId: string}): ReactNode {
  return (
    <>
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
        footer={(member, message) => <ChoiceButtons card={member}>{message}</ChoiceButtons>}
        compared={member => <AgreementEntry member={member} />}
        besidePart={(member, part) => <LikePartButton member={member} part={part} />}
      />
      <MatchCelebration />
    </>
  );
}
