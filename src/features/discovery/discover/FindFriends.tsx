import UsersRound from 'lucide-react-native/icons/users-round';
import type {ReactNode} from 'react';
import {findFriends} from '#contract/discovery/endpoints';
import {EmptyState, RefreshButton, RowGroup, Screen, Text} from '../../../components';
import {useList, useTexts} from '../../../hooks';
import {ProfileSwitch} from '../../profile';
import {MemberList} from './MemberList';

export function FindFriends(): ReactNode {
  const t = useTexts('discover');
  const list = useList(findFriends, {}, {keep: 1});
  return (
    <Screen title={t('findFriends')} scroll={false} actions={<RefreshButton list={list} />}>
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
        empty={<EmptyState icon={UsersRound} title={t('noFriends')} message={t('noFriendsHint')} />}
      />
    </Screen>
  );
}
