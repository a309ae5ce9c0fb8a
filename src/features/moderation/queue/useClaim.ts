import {useEffect, useEffectEvent, useState} from 'react';
import {moderationErrors} from '#contract/moderation/errors';
import {claimCase, releaseCase} from '#contract/moderation/queue';
import {call, refresh, type ApiError} from '../../../services/http';
import {desk} from './deskState';

const ASK_AGAIN_MS = 5_000;

export type Claim = {status: 'asking' | 'held'} | {status: 'refused'; error: ApiError};

/** Claims the open item. Until it is ours it keeps asking, so a refusal lasts only while it is true. */
export function useClaim(id: string | null, onTaken: (id: string) => void): Claim {
  const [answer, setAnswer] = useState<{id: string; error?: ApiError}>();
  const taken = useEffectEvent(onTaken);

  useEffect(() => {
    if (!id) return;
    const params = {id};
    let current = true;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function ask(earlier?: ApiError): Promise<void> {
      const {error} = await call(claimCase, {params});
      if (!current) return;
      setAnswer({...params, error});
      if (error?.code !== earlier?.code) {
        refresh('queue', 'records');
        if (error?.status === moderationErrors.claimed.status) taken(params.id);
      }
      if (error && error.code !== moderationErrors.already_decided.code)
        timer = setTimeout(() => void (asking = ask(error)), ASK_AGAIN_MS);
    }
    let asking = ask();

    return () => {
      current = false;
      clearTimeout(timer);
      setAnswer(undefined);
      if (!desk.get().decidedIds.includes(id)) void asking.then(() => call(releaseCase, {params}));
    };
  }, [id]);

  if (answer?.id !== id) return {status: 'asking'};
  return answer.error ? {status: 'refused', error: answer.error} : {status: 'held'};
}
