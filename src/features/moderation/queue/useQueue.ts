import {useEffect, useMemo} from 'react';
import {getQueue} from '#contract/moderation/queue';
import {useList, type List} from '../../../hooks';
import {refresh} from '../../../services/http';
import {desk} from './deskState';

const RELOAD_MS = 30_000;

export type Queue = List<typeof getQueue>;

export function useQueue(): Queue {
  const kind = desk.useValue(state => state.kind);
  const decidedIds = desk.useValue(state => state.decidedIds);
  const list = useList(getQueue, {query: {kind: kind ?? undefined}}, {holdPrevious: true});
  const items = useMemo(
    () => list.items?.filter(({id}) => !decidedIds.includes(id)),
    [list.items, decidedIds],
  );
  return {...list, items};
}

export function useQueueReloading(): void {
  useEffect(() => {
    const timer = setInterval(() => refresh('queue'), RELOAD_MS);
    return () => clearInterval(timer);
  }, []);
}
