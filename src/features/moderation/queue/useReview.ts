import {useState} from 'react';
import {moderationErrors} from '#contract/moderation/errors';
import type {QueueItem} from '#contract/moderation/views';
import {useTexts} from '../../../hooks';
import type {ApiError, Result} from '../../../services/http';
import {KEYS, useShortcuts} from '../shortcuts';
import {desk} from './deskState';
import {useClaim, type Claim} from './useClaim';

const PRELOADED = 2;

type Request = () => Promise<Result<unknown>>;

export interface Review {
  /** The open item. */
  id: string | null;
  claim: Claim;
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
  const t = useTexts('moderation');
  const [{id, passed}, setPlace] = useState({id: firstId, passed: null as string[] | null});
  const free = freeAfter(items, id);
  const open = (chosen: string | null) => setPlace({id: chosen, passed: null});
  const advance = (tried: string[] = []) =>
    setPlace({id: free.find(each => !tried.includes(each)) ?? null, passed: tried});

  // An item that opened by itself gives way silently; one that was chosen says why it is locked.
  const claim = useClaim(id, takenId => passed && advance([...passed, takenId]));

  const skip = () => free.length > 0 && advance();
  useShortcuts({
    [KEYS.nextItem]: skip,
    [KEYS.previousItem]: () => free.length > 0 && open(free.at(-1)!),
  });

  function moveOn() {
    desk.actions.decided(id!);
    advance();
  }

  /** A refusal stays on screen after the colleague has let go, so it speaks of the past. */
  async function errorOf(request: Request) {
    const {error} = await request();
    return error?.code === moderationErrors.claimed.code
      ? {...error, message: t('wasClaimed')}
      : error;
  }

  return {
    id,
    claim,
    upcomingIds: free.slice(0, PRELOADED),
    open,
    skip: () => advance(),
    decideAtOnce(name, request) {
      moveOn();
      void errorOf(request).then(error => error && desk.actions.failed({id: id!, name, error}));
    },
    async decide(request) {
      const error = await errorOf(request);
      if (!error) moveOn();
      return error;
    },
  };
}
