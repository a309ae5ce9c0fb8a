import {signOut, type SessionView} from '#contract/auth/endpoints';
import {useConfirm} from '../../components';
import {deviceName} from '../../services/device';
import {call, type ApiError, type Result} from '../../services/http';
import {adoptSession, endSession} from '../../services/session';
import {tokenVault} from '../../services/tokens';
import {useTexts} from './texts';

/** Signs in through a call that opens a session, handing it the options of this device. */
export async function openSession(
  request: (options: {useCookie: boolean; deviceName: string}) => Promise<Result<SessionView>>,
): Promise<ApiError | undefined> {
  const {data, error} = await request({useCookie: tokenVault.usesCookie, deviceName: deviceName()});
  if (data) await adoptSession(data);
  return error;
}

const SERVER_WAIT_MS = 2_000;

/** Asks first. The device forgets the account even when the server cannot be reached. */
export function useSignOut(): {label: string; signOut: () => Promise<void>} {
  const t = useTexts();
  const confirm = useConfirm();
  return {
    label: t('signOut'),
    async signOut() {
      const question = {title: t('signOutTitle'), message: t('signOutMessage')};
      if (!(await confirm({...question, confirmLabel: t('signOut'), destructive: true}))) return;
      await Promise.race([
        call(signOut),
        new Promise<void>(resolve => setTimeout(resolve, SERVER_WAIT_MS)),
      ]);
      await endSession('signed_out');
    },
  };
}
