import {useMemo, type ReactNode} from 'react';
import {DateCard, DateLink} from '../features/dates';
import {OverdueCheckIn} from '../features/dateSafety';
import {Conversation, type Inserts} from '../features/chat';
import {QuestionCard} from '../features/questions';
import {ScamWarning} from '../features/scams';
import {useNavigate, type RouteParams} from '../hooks';

export default function ConversationPage({userId, draft}: RouteParams['Conversation']): ReactNode {
  const {open} = useNavigate();
  const inserts = useMemo<Inserts>(
    () => ({
      date: dateId => <DateCard key={dateId} dateId={dateId} />,
      dateLink: dateId => <DateLink key={dateId} dateId={dateId} />,
      question: questionId => <QuestionCard userId={userId} questionId={questionId} />,
      warning: (warning, conversationId) => (
        <ScamWarning warning={warning} onReport={() => open('Report', {userId, conversationId})} />
      ),
    }),
    [open, userId],
  );
  return (
    <Conversation
      key={userId}
      userId={userId}
      draft={draft}
      inserts={inserts}
      urgent={<OverdueCheckIn />}
    />
  );
}
