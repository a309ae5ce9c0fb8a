import Ban from 'lucide-react-native/icons/ban';
import type {ReactNode} from 'react';
import {Button, EmptyState, Spinner} from '../../components';
import {useNavigate, useOnline, useTexts} from '../../hooks';
import {useBlock} from './useBlock';
import {useBlocking} from './useBlocking';

/** Stands in for the profile of, or the conversation with, someone whom the member blocked. */
export function BlockedNotice({userId}: {userId: string}): ReactNode {
  const t = useTexts('blocks');
  const {open} = useNavigate();
  const online = useOnline();
  const change = useBlocking();
  return (
    <EmptyState icon={Ban} title={t('youBlocked')} message={t('youBlockedMessage')}>
      <Button
        variant="secondary"
        label={t('unblock')}
        disabled={!online}
        onPress={() => change('unblock', userId)}
      />
      <Button variant="quiet" label={t('report')} onPress={() => open('Report', {userId})} />
    </EmptyState>
  );
}

/** `children` say that a member is unavailable, which is not the whole truth after one's own block. */
export function UnlessBlocked({
  userId,
  children,
}: {
  userId: string;
  children: ReactNode;
}): ReactNode {
  const {blocked} = useBlock(userId);
  if (blocked === undefined) return <Spinner />;
  return blocked ? <BlockedNotice userId={userId} /> : children;
}
