import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {moderationErrors} from '#contract/moderation/errors';
import {claimCase, releaseCase} from '#contract/moderation/queue';
import type {QueueItem} from '#contract/moderation/views';
import {call, refresh, type ApiError, type Result} from '../../../services/http';
import {KEYS, useShortcuts} from '../shortcuts';
import {desk} from './deskState';

const PRELOADED = 2;
const DOUBLE_TAP_MS = 600;

type Request = () => Promise<Result<unknown>>;

export interface Review {
  /** The open item. */
  id: string | null;
  /** Why it could not be claimed. */
  claimRefusal: string | undefined;
  /** The items that will open next. */
  upcomingIds: string[];
  open: (id: string | null) => void;
  skip: () => void;
  /** Opens the next item without waiting. A failure is reported beside it. */
  decideAtOnce: (name: string, request: Request) => void;
  /** Waits for the server, so that a failure loses nothing that was typed. */
  decide: (request: Request) => Promise<ApiError | undefined>;
}

/** The items that are free to take, starting after this one and going round. */
function freeAfter(items: QueueItem[], id: string | null): string[] {
  const at = items.findIndex(item => item.id === id);
  return [...items.slice(at + 1), ...items.slice(0, Math.max(at, 0))]
    .filter(item => !item.claimedByOther)
    .map(item => item.id);
}

/** A moderator's way through the queue: one claimed item at a time. */
export function useReview(items: QueueItem[] = [], firstId: string | null = null): Review {
  const [{id, passed}, setPlace] = useState({id: firstId, passed: null as string[] | null});
  const [refusal, setRefusal] = useState<{id: string; message: string}>();
  const lastClearedAt = useRef(0);
  const free = freeAfter(items, id);
  const open = (chosen: string | null) => setPlace({id: chosen, passed: null});
  const advance = (tried: string[] = []) =>
    setPlace({id: free.find(each => !tried.includes(each)) ?? null, passed: tried});

  const onClaimRefused = useEffectEvent((refusedId: string, {message}: ApiError) => {
    refresh('queue');
    // An item that opened by itself gives way silently; one that was chosen says why it is locked.
    if (passed) advance([...passed, refusedId]);
    else setRefusal({id: refusedId, message});
  });

  useEffect(() => {
    if (!id) return;
    let current = true;
    const claiming = call(claimCase, {params: {id}}).then(({error}) => {
      if (current && error?.status === moderationErrors.claimed.status) onClaimRefused(id, error);
    });
    return () => {
      current = false;
      setRefusal(undefined);
      if (!desk.get().decidedIds.includes(id))
        void claiming.then(() => call(releaseCase, {params: {id}}));
    };
  }, [id]);

  const skip = () => free.length > 0 && advance();
  useShortcuts({
    [KEYS.nextItem]: skip,
    [KEYS.previousItem]: () => free.length > 0 && open(free.at(-1)!),
  });

  function moveOn() {
    desk.actions.decided(id!);
    advance();
  }

  return {
    id,
    claimRefusal: refusal?.id === id ? refusal.message : undefined,
    upcomingIds: free.slice(0, PRELOADED),
    open,
    skip: () => advance(),
    decideAtOnce(name, request) {
      // The next item's button lands under the same finger, and nobody may approve what they did not see.
      if (Date.now() - lastClearedAt.current < DOUBLE_TAP_MS) return;
      lastClearedAt.current = Date.now();
      moveOn();
      void request().then(({error}) => {
        const stillOpen = error?.code !== moderationErrors.already_decided.code;
        if (error) desk.actions.failed({id: id!, name, message: error.message, stillOpen});
      });
    },
    async decide(request) {
      const {error} = await request();
      if (!error) moveOn();
      return error;
    },
  };
}
