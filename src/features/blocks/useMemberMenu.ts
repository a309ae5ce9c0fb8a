import {getBlock} from '#contract/social/blocks';
import {useActionSheet} from '../../components';
import {useNavigate, useOnline} from '../../hooks';
import {call} from '../../services/http';
import {useTexts} from './texts';
import {useBlocking} from './useBlocking';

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

/** Returns the function that opens the action sheet about a member. */
export function useMemberMenu({
  userId,
  displayName,
  conversationId,
  actions = [],
  onBlocked,
}: MemberMenu): () => Promise<void> {
  const t = useTexts();
  const {open} = useNavigate();
  const showMenu = useActionSheet();
  const change = useBlocking();
  const online = useOnline();

  async function block() {
    if (await change('block', userId)) onBlocked?.();
  }

  return async () => {
    const mayBeBlocked = displayName === null && online;
    const blocked = mayBeBlocked && (await call(getBlock, {params: {userId}})).data?.blocked;
    showMenu({
      title: displayName ?? t('thisMember'),
      actions: [
        ...actions,
        {label: t('report'), onPress: () => open('Report', {userId, conversationId})},
        blocked
          ? {label: t('unblock'), onPress: () => change('unblock', userId)}
          : {label: t('block'), onPress: block, destructive: true},
      ],
    });
  };
}
