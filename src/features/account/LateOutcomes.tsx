import {useEffect, useEffectEvent} from 'react';
import {useToast} from '../../components';
import {useOnline, useSay} from '../../hooks';
import {isDeletion, isUnattended, openWrites, tookEffect} from '../../services/http';

const ASK_EVERY_MS = 5_000;

/** Says what became of a write whose answer was lost, even after a restart or an ended session. */
export function LateOutcomes(): null {
  const say = useSay();
  const toast = useToast();
  const online = useOnline();
  const write = openWrites.useValue(({writes}) => writes.find(isUnattended));

  const ask = useEffectEvent(async () => {
    const done = write && (await tookEffect(write));
    if (!write || done === undefined) return;
    if (done && isDeletion(write)) toast(say('account:deleted'));
    else toast(say(done ? 'common:lostAnswer.confirmed' : 'common:lostAnswer.failed'));
  });
  useEffect(() => {
    if (!write || !online) return;
    void ask();
    const timer = setInterval(() => void ask(), ASK_EVERY_MS);
    return () => clearInterval(timer);
  }, [write, online]);
  return null;
}
