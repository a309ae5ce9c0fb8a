import UsersRound from 'lucide-react-native/icons/users-round';
import {useState, type ReactNode} from 'react';
import {findFriends} from '#contract/discovery/endpoints';
import {EmptyState, RefreshButton, RowGroup, Screen, Text} from '../../../components';
import {useList, useTexts} from '../../../hooks';
import {ProfileSwitch} from '../../profile';
import {MemberList} from './MemberList';
import {PreferencesSheet} from './PreferencesSheet';

export function FindFriends(): ReactNode {
  const t = useTexts('discover');
  const list = useList(findFriends, {}, {keep: 1});
  const [widening, setWidening] = useState(false);
  const count = list.firstPage?.fartherAway;
  const why = count
    ? {
        title: t('empty_distance'),
        message: t('friendsFartherAway', {count}),
        action: {label: t('fix_distance'), onPress: () => setWidening(true)},
      }
    : {title: t('noFriends'), message: t('noFriendsHint')};
  return (
    <Screen title={t('findFriends')} scroll={false} wide actions={<RefreshButton list={list} />}>
      <MemberList
        list={list}
        header={
          <>
            <Text color="muted">{t('friendsHint')}</Text>
            <RowGroup>
              <ProfileSwitch name="openToFriendship" />
            </RowGroup>
          </>
        }
        empty={<EmptyState icon={UsersRound} {...why} />}
      />
      {widening && <PreferencesSheet distanceOnly onClose={() => setWidening(false)} />}
    </Screen>
  );
}
