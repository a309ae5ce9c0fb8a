import {useEffect} from 'react';
import {registerDevice} from '#contract/notifications/endpoints';
import {useForeground, useOnline} from '../../hooks';
import {installationId} from '../../services/device';
import {call} from '../../services/http';
import {dropPushAddress, getPushAddress, type PushAddress} from '../../services/push';
import {recheckPermission, usePushPermission} from './permission';

/** A failure leaves the app as it is without push, and the next return to it tries again. */
const untilNextTime = () => undefined;

export async function register(address: PushAddress): Promise<void> {
  await call(registerDevice, {body: {...address, installationId: await installationId()}});
}

/** Permission and address can both change while the app is away, so each return renews them. */
export function useRegistration(): void {
  const foreground = useForeground();
  const online = useOnline();
  const granted = usePushPermission() === 'granted';

  useEffect(() => {
    if (foreground) void recheckPermission();
  }, [foreground]);

  useEffect(() => {
    if (granted && foreground && online) getPushAddress().then(register).catch(untilNextTime);
  }, [granted, foreground, online]);
}

/** Mounted while nobody is signed in. */
export function PushSignOut(): null {
  const online = useOnline();
  useEffect(() => {
    if (online) dropPushAddress().catch(untilNextTime);
  }, [online]);
  return null;
}
