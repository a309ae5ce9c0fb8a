import {
  acceptFriendship,
  declineFriendship,
  endFriendship,
  requestFriendship,
  type FriendList,
} from '#contract/social/friends';
import {useConfirm, useToast} from '../../components';
import {call, type ApiError} from '../../services/http';
import {refreshFriends} from './live';
import {useTexts} from './texts';

interface FriendAction {
  label: string;
  onPress: () => Promise<void>;
  destructive?: boolean;
}

interface FriendActions {
  ask: () => Promise<void>;
  /** What can be done about a member on each list. */
  on: Record<FriendList, FriendAction[]>;
}

export function useFriendActions(userId: string): FriendActions {
  const t = useTexts();
  const toast = useToast();
  const confirm = useConfirm();
  const input = {params: {userId}};

  function report({error}: {error?: ApiError}, done: Parameters<typeof t>[0]) {
    toast(error?.message ?? t(done));
    refreshFriends();
  }

  async function ask() {
    const result = await call(requestFriendship, input);
    report(result, result.data?.state === 'friends' ? 'nowFriends' : 'asked');
  }

  async function remove() {
    const question = {
      title: t('removeTitle'),
      message: t('removeMessage'),
      confirmLabel: t('remove'),
      destructive: true,
    };
    if (await confirm(question)) report(await call(endFriendship, input), 'removed');
  }

  const accept = async () => report(await call(acceptFriendship, input), 'nowFriends');
  const decline = async () => report(await call(declineFriendship, input), 'declined');
  const withdraw = async () => report(await call(endFriendship, input), 'withdrawn');

  return {
    ask,
    on: {
      received: [
        {label: t('accept'), onPress: accept},
        {label: t('decline'), onPress: decline},
      ],
      sent: [{label: t('withdraw'), onPress: withdraw}],
      friends: [{label: t('remove'), onPress: remove, destructive: true}],
    },
  };
}
