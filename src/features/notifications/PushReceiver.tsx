import {useLinkTo} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState, type ReactNode} from 'react';
import {reportError} from '../../services/crashReports';
import {listenToPush, type ReceivedPush} from '../../services/push';
import {useMe} from '../auth';
import {PushBanner} from './PushBanner';
import {register, useRegistration} from './registration';
import {useCurrentPath} from './useCurrentPath';

const BANNER_MS = 8_000;

/** Keeps this phone registered, opens the screen of a tapped push, and shows one that arrives. */
export function PushReceiver(): ReactNode {
  const {userId} = useMe();
  const path = useCurrentPath();
  const linkTo = useLinkTo();
  const [shown, setShown] = useState<ReceivedPush>();
  useRegistration();

  function open({link}: ReceivedPush) {
    setShown(undefined);
    try {
      linkTo(link);
    } catch (error) {
      // A newer server may name a screen that this version of the app lacks.
      reportError(error);
    }
  }

  const onOpen = useEffectEvent((push: ReceivedPush) => {
    if (push.userId === userId) open(push);
  });
  const onArrive = useEffectEvent((push: ReceivedPush) => {
    if (push.userId === userId && push.link !== path) setShown(push);
  });
  useEffect(
    () =>
      listenToPush({
        onAddress: address => void register(address),
        onOpen: push => onOpen(push),
        onArrive: push => onArrive(push),
      }),
    [],
  );

  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(() => setShown(undefined), BANNER_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  if (!shown || shown.link === path) return null;
  return (
    <PushBanner
      text={shown.text}
      onOpen={() => open(shown)}
      onDismiss={() => setShown(undefined)}
    />
  );
}
