import Hourglass from 'lucide-react-native/icons/hourglass';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type {ReactNode} from 'react';
import {getFriendship} from '#contract/friends/endpoints';
import {IconButton, useActionSheet} from '../../components';
import {useQuery, useTexts} from '../../hooks';
import {useFriendActions} from './useFriendActions';

const ICONS = {
  none: UserRoundPlus,
  received: UserRoundPlus,
  sent: Hourglass,
  friends: UserRoundCheck,
};

export function FriendButton({userId}: {userId: string}): ReactNode {
  const t = useTexts('friends');
  const showMenu = useActionSheet();
  const {ask, isSending, on} = useFriendActions(userId);
  const {data, error} = useQuery(getFriendship, {params: {userId}}, {keep: 30});
  // It would otherwise offer to add someone who may be a friend already.
  if (error && !data) return null;
  const state = data?.state ?? 'none';
  const label = t(`${state}Button`);
  return (
    <IconButton
      variant={state === 'received' ? 'primary' : 'raised'}
      icon={ICONS[state]}
      label={label}
      disabled={isSending}
      onPress={state === 'none' ? ask : () => showMenu({title: label, actions: on[state]})}
    />
  );
}
