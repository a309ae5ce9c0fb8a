import type {ReactNode} from 'react';
import {ConversationList} from '../features/chat';
import {MatchCelebration, NewMatches} from '../features/matches';
import {useOpenBeside} from '../hooks';

export default function MessagesPage(): ReactNode {
  const isTalking = !!useOpenBeside('Conversation');
  return (
    <>
      <ConversationList>
        <NewMatches />
      </ConversationList>
      {!isTalking && <MatchCelebration />}
    </>
  );
}
