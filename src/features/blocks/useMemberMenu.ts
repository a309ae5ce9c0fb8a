import {getBlock} from '#contract/blocks/endpoints';
import {useActionSheet, useConfirm} from '../../components';
import {useNavigate, useOnline, useTexts} from '../../hooks';
import {call} from '../../services/http';
import {useBlocking} from './useBlocking';

const PATIENCE_MS = 1_500;

interface MemberMenu {
  userId: string;
  /** Null for a member who is out of sight, whom the caller may have blocked. */
  displayName: string | null;
  /** Makes the conversation a report's evidence. */
  conversationId?: string;
  /** Listed before Report and Block. */
  actions?: readonly {label: string; onPress: () => unknown}[];
  onBlocked?: () => void;
}

/** Report must not wait for a slow network. Without an answer the menu offers Block, which is safe. */
function isBlocked(userId: string): Promise<boolean> {
  return new Promise(resolve => {
    const timer = setTimeout(() => resolve(false), PATIENCE_MS);
    void call(getBlock, {params: {userId}}).then(({data}) => {
      clearTimeout(timer);
      resolve(data?.blocked ?? false);
    });
  });
}

/** Returns the function that opens the action sheet about a member. */
export function useMemberMenu({
  userId,
  displayName,
  conversationId,
  actions = [],
  onBlocked,
}: MemberMenu): () => Promise<void> {
  const t = useTexts('blocks');
  const {open} = useNavigate();
  const showMenu = useActionSheet();
  const change = useBlocking();
  const confirm = useConfirm();
  const common = useTexts('common');
  const online = useOnline();

  const report = () => open('Report', {userId, conversationId});

  async function block() {
    if (!(await change('block', userId))) return;
    const reports = await confirm({
      title: t('offerTitle'),
      message: t('offerMessage'),
      confirmLabel: t('report'),
      cancelLabel: common('notNow'),
    });
    onBlocked?.();
    if (reports) report();
  }

  return async () => {
    const mayBeBlocked = displayName === null && online;
    const blocked = mayBeBlocked && (await isBlocked(userId));
    showMenu({
      title: displayName ?? t('thisMember'),
      actions: [
        ...actions,
        {label: t('report'), onPress: report},
        blocked
          ? {label: t('unblock'), onPress: () => change('unblock', userId)}
          : {label: t('block'), onPress: block, destructive: true},
      ],
    });
  };
}
