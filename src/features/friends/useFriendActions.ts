import {useState} from 'react';
import {
  acceptFriendship,
  declineFriendship,
  endFriendship,
  listFriends,
  requestFriendship,
  type FriendList,
} from '#contract/friends/endpoints';
import {useConfirm, useToast} from '../../components';
import {useTexts} from '../../hooks';
import {call, updateLists} from '../../services/http';
import {useProfile} from '../auth';

const MOVES = {
  ask: {endpoint: requestFriendship, done: 'asked'},
  accept: {endpoint: acceptFriendship, done: 'nowFriends'},
  decline: {endpoint: declineFriendship, done: 'declined'},
  withdraw: {endpoint: endFriendship, done: 'withdrawn'},
  remove: {endpoint: endFriendship, done: 'removed'},
} as const;
type Move = keyof typeof MOVES;

interface FriendAction {
  label: string;
  onPress: () => Promise<void>;
  busy: boolean;
  destructive: boolean;
}

interface FriendActions {
  ask: () => Promise<void>;
  isSending: boolean;
  /** What can be done about a member on each list. */
  on: Record<FriendList, FriendAction[]>;
}

export function useFriendActions(userId: string): FriendActions {
  const t = useTexts('friends');
  const toast = useToast();
  const confirm = useConfirm();
  const {incognito} = useProfile();
  const [sending, setSending] = useState<Move>();

  function confirmed(move: Move) {
    const needsAsking = move === 'remove' || (move === 'ask' && incognito);
    if (!needsAsking) return true;
    return confirm({
      title: t(`${move}Title`),
      message: t(`${move}Message`),
      confirmLabel: t(move),
      destructive: move === 'remove',
    });
  }

  async function make(move: Move) {
    if (sending || !(await confirmed(move))) return;
    const {endpoint, done} = MOVES[move];
    setSending(move);
    const {data, error} = await call(endpoint, {params: {userId}});
    setSending(undefined);
    // A request that crosses theirs makes friends at once.
    toast(error?.message ?? t(data?.state === 'friends' ? 'nowFriends' : done));
    if (!error) updateLists(listFriends, rows => rows.filter(row => row.member.userId !== userId));
  }

  const action = (move: Move) => ({
    label: t(move),
    onPress: () => make(move),
    busy: sending === move,
    destructive: move === 'remove',
  });
  return {
    ask: () => make('ask'),
    isSending: sending !== undefined,
    on: {
      received: [action('accept'), action('decline')],
      sent: [action('withdraw')],
      friends: [action('remove')],
    },
  };
}
