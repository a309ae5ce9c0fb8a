import type {ReactNode} from 'react';
import {REQUESTS_COUNTED} from '#contract/requests/rules';
import {Button, Section} from '../../../components';
import {useNavigate, useTexts} from '../../../hooks';
import {RequestCard} from '../../requests';
import {useThread, useUnreadCount, type Requests} from '../hooks';
import {chat} from '../store';

function Request({partnerId}: {partnerId: string}) {
  const thread = useThread(partnerId);
  const unread = useUnreadCount(partnerId);
  if (!thread?.conversation) return null;
  return (
    <RequestCard
      request={{...thread.conversation, partner: thread.partner, unread}}
      onAnswered={() => void chat.refreshList()}
    />
  );
}

export function InboxRequests({partnerIds, total}: Requests): ReactNode {
  const t = useTexts('requests');
  const {open} = useNavigate();
  const number = total >= REQUESTS_COUNTED ? `${REQUESTS_COUNTED - 1}+` : total;
  return (
    <Section title={`${t('title')} · ${number}`}>
      {partnerIds.map(partnerId => (
        <Request key={partnerId} partnerId={partnerId} />
      ))}
      {total > partnerIds.length && (
        <Button variant="quiet" label={t('seeAll')} onPress={() => open('Requests')} />
      )}
    </Section>
  );
}
