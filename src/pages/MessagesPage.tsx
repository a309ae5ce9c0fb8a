import type {ReactNode} from 'react';
import {ConversationList} from '../features/chat';
import {MatchCelebration, NewMatches} from '../features/matches';

export default function MessagesPage(): ReactNode {
  return (
    <>
      <ConversationList>
        <NewMatches />
      </ConversationList>
      <MatchCelebration />
    </>
  );
}
