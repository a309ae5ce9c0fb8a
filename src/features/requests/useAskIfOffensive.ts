import {requestErrors} from '#contract/requests/errors';
import {useConfirm} from '../../components';
import {useTexts} from '../../hooks';
import type {ApiError} from '../../services/http';

type Attempt = (askIfOffensive: true | undefined) => Promise<{error?: ApiError}>;

/** Sends a form's words, asking once if they may offend. Null when the member goes back to edit. */
export function useAskIfOffensive(): (send: Attempt) => Promise<{error?: ApiError} | null> {
  const t = useTexts('requests');
  const confirm = useConfirm();
  return async send => {
    const first = await send(true);
    if (first.error?.code !== requestErrors.may_offend.code) return first;
    const labels = {confirmLabel: t('sendAnyway'), cancelLabel: t('edit')};
    const isMeant = await confirm({title: t('askTitle'), message: first.error.message, ...labels});
    return isMeant ? send(undefined) : null;
  };
}
