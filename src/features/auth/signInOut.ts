import {useEffect} from 'react';
import {signOut, type SessionView} from '#contract/auth/endpoints';
import {useConfirm} from '../../components';
import {useForeground, useOnline, useTexts} from '../../hooks';
import {deviceName} from '../../services/device';
import {call, type ApiError, type Result} from '../../services/http';
import {adoptSession, endSession, signOutTokens} from '../../services/session';
import {tokenVault} from '../../services/tokens';

/** Signs in through a call that opens a session, handing it the options of this device. */
export async function openSession(
  request: (options: {
    useCookie: boolean;
    cookieKey?: string;
    deviceName: string;
  }) => Promise<Result<SessionView>>,
): Promise<ApiError | undefined> {
  const cookieKey = tokenVault.cookieKey?.();
  const {data, error} = await request({
    useCookie: cookieKey !== undefined,
    cookieKey,
    deviceName: deviceName(),
  });
  if (data) await adoptSession(data);
  return error;
}

/** Asks first. The device then forgets the account at once, with or without a connection. */
export function useSignOut(): {label: string; signOut: () => Promise<void>} {
  const t = useTexts('auth');
  const confirm = useConfirm();
  return {
    label: t('signOut'),
    async signOut() {
      const question = {title: t('signOutTitle'), message: t('signOutMessage')};
      if (!(await confirm({...question, confirmLabel: t('signOut'), destructive: true}))) return;
      await endSession('signed_out');
    },
  };
}

/** Ends on the server the sessions that this device has left, as soon as it can be reached. */
export function useOwedSignOuts(): void {
  const signOutToken = signOutTokens.useValue(({owed}) => owed[0]);
  const online = useOnline();
  // Only so that a return to the app tries again after a failure.
  const foreground = useForeground();
  useEffect(() => {
    if (!signOutToken || !online) return;
    void call(signOut, {body: {signOutToken}}).then(({error}) => {
      if (!error) signOutTokens.actions.delivered(signOutToken);
    });
  }, [signOutToken, online, foreground]);
}
