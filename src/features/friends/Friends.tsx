import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import UsersRound from 'lucide-react-native/icons/users-round';
import {useCallback, type ReactNode} from 'react';
import {FRIEND_LISTS, type FriendList, type FriendView} from '#contract/friends/endpoints';
import {EmptyState, ListRow, PagedList, RowGroup, Screen, SegmentedTabs} from '../../components';
import {useNavigate, useOpeningTab, useTexts} from '../../hooks';
import {FriendRow} from './FriendRow';
import {useFriends} from './live';

export function Friends(): ReactNode {
  const t = useTexts('friends');
  const {open} = useNavigate();
  const received = useFriends('received');
  const requests = received.items?.length ?? 0;
  const [list, setList] = useOpeningTab<FriendList>(requests > 0 ? 'received' : 'friends', {
    isLoading: received.isFetching,
  });
  const options = FRIEND_LISTS.map(value => ({
    value,
    label: t(value),
    count: value === 'received' ? requests : 0,
  }));
  const renderRow = useCallback(
    (friend: FriendView) => <FriendRow key={friend.member.userId} {...friend} list={list} />,
    [list],
  );

  return (
    <Screen title={t('title')} scroll={false}>
      <PagedList
        list={useFriends(list)}
        keyOf={({member}) => member.userId}
        renderItem={renderRow}
        header={
          <>
            <RowGroup>
              <ListRow
                icon={UserRoundSearch}
                title={t('find')}
                subtitle={t('findHint')}
                onPress={() => open('FindFriends')}
              />
            </RowGroup>
            <SegmentedTabs options={options} value={list} onChange={setList} />
          </>
        }
        empty={
          <EmptyState icon={UsersRound} title={t(`${list}Empty`)} message={t(`${list}EmptyHint`)} />
        }
      />
    </Screen>
  );
}
