import {useMemo, type ReactNode} from 'react';
import {DateCard} from '../features/dates';
import {Conversation, type Inserts} from '../features/messages';
import type {RouteParams} from '../hooks';

export default function ConversationPage({userId, draft}: RouteParams['Conversation']): ReactNode {
  const inserts = useMemo<Inserts>(
    () => ({date: dateId => <DateCard key={dateId} dateId={dateId} />}),
    [],
  );
  return <Conversation key={userId} userId={userId} draft={draft} inserts={inserts} />;
}
