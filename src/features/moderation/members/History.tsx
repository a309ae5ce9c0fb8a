import ScrollText from 'lucide-react-native/icons/scroll-text';
import type {ReactNode} from 'react';
import {getAuditLog} from '#contract/moderation/members';
import type {AuditEntry, MemberFile} from '#contract/moderation/views';
import {EmptyState, ListRow, PagedList, RowGroup, Section} from '../../../components';
import {useFormats, useList, useNavigate, useSay, useTexts} from '../../../hooks';

function Entry({entry, flush, named}: {entry: AuditEntry; flush?: boolean; named?: boolean}) {
  const t = useTexts('moderationMember');
  const actionText = useTexts('moderationAction');
  const say = useSay();
  const formats = useFormats();
  const {open} = useNavigate();
  const {action, reason, at, userId, displayName, moderatorId, moderatorEmail} = entry;
  const by = moderatorEmail ?? t(moderatorId ? 'formerModerator' : 'automatic');
  const lines = [
    reason && say(`moderation:decisionReason.${reason}`),
    `${formats.date(at)}, ${formats.time(at)}`,
    by,
  ];
  return (
    <ListRow
      flush={flush}
      title={named && displayName ? `${actionText(action)}: ${displayName}` : actionText(action)}
      subtitle={lines.filter(Boolean).join('\n')}
      onPress={named && userId ? () => open('ModerationMember', {userId}) : undefined}
    />
  );
}

export function History({member: {userId, history}}: {member: MemberFile}): ReactNode {
  const t = useTexts('moderationMember');
  const {open} = useNavigate();
  if (history.length === 0) return null;
  return (
    <Section title={t('history')}>
      <RowGroup>
        {history.map(entry => (
          <Entry key={entry.id} entry={entry} />
        ))}
        <ListRow title={t('wholeHistory')} onPress={() => open('ModerationHistory', {userId})} />
      </RowGroup>
    </Section>
  );
}

/** Every decision, or those about one member. */
export function AuditLog({userId}: {userId?: string}): ReactNode {
  const t = useTexts('moderationMember');
  return (
    <PagedList
      list={useList(getAuditLog, {query: {userId}})}
      keyOf={entry => entry.id}
      renderItem={entry => <Entry entry={entry} flush named={!userId} />}
      empty={
        <EmptyState icon={ScrollText} title={t('logEmptyTitle')} message={t('logEmptyMessage')} />
      }
    />
  );
}
