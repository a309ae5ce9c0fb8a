import type {ReactNode} from 'react';
import {Button, Sheet, Text} from '../../components';
import {useTexts} from '../../hooks';
import {useMe} from '../auth';
import {askPermission, pushState} from './permission';
import {useCurrentPath} from './useCurrentPath';

const WAITING_FOR_SOMEONE = ['/messages', '/dates'];

/** The system asks only once or twice, so we explain first, when there is something to wait for. */
export function PushInvitation(): ReactNode {
  const t = useTexts('notifications');
  const common = useTexts('common');
  const {profile} = useMe();
  const path = useCurrentPath() ?? '';
  const due = pushState.useValue(({permission, invited}) => permission === 'askable' && !invited);

  const awaitsReview = path === '/discover' && profile?.reviewStatus === 'pending_review';
  if (!due || !(awaitsReview || WAITING_FOR_SOMEONE.includes(path))) return null;

  const close = () => pushState.actions.invitationClosed();
  return (
    <Sheet
      visible
      title={t('inviteTitle')}
      onClose={close}
      footer={
        <>
          <Button label={t('turnOn')} onPress={askPermission} />
          <Button variant="quiet" label={common('notNow')} onPress={close} />
        </>
      }
    >
      <Text>{t(awaitsReview ? 'inviteReview' : 'inviteMessages')}</Text>
      <Text color="muted">{t('discreet')}</Text>
    </Sheet>
  );
}
