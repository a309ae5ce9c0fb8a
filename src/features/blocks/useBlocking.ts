import {blockMember, unblockMember} from '#contract/blocks/endpoints';
import {useConfirm, useToast} from '../../components';
import {useTexts} from '../../hooks';
import {call} from '../../services/http';

const CHANGES = {
  block: {endpoint: blockMember, done: 'blocked'},
  unblock: {endpoint: unblockMember, done: 'unblocked'},
} as const;

/** Asks, then blocks or unblocks and says how it went. Resolves to whether it happened. */
export function useBlocking(): (change: keyof typeof CHANGES, userId: string) => Promise<boolean> {
  const t = useTexts('blocks');
  const confirm = useConfirm();
  const toast = useToast();

  return async (change, userId) => {
    const confirmed = await confirm({
      title: t(`${change}Title`),
      message: t(`${change}Message`),
      confirmLabel: t(change),
      destructive: change === 'block',
    });
    if (!confirmed) return false;

    const {endpoint, done} = CHANGES[change];
    const {error} = await call(endpoint, {params: {userId}});
    toast(error?.message ?? t(done));
    return !error;
  };
}
