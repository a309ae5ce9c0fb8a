import Star from 'lucide-react-native/icons/star';
import type {ReactNode} from 'react';
import type {MemberCard} from '#contract/members/views';
import {listFavourites} from '#contract/favourites/endpoints';
import {EmptyState, PagedList, Screen, Text} from '../../components';
import {useList, useNavigate, useTexts} from '../../hooks';
import {MemberCardView} from '../members';

const renderCard = (card: MemberCard) => <MemberCardView card={card} />;

export function Favourites(): ReactNode {
  const t = useTexts('favourites');
  const {openTab} = useNavigate();
  return (
    <Screen title={t('title')} scroll={false} wide>
      <PagedList
        shape="cards"
        list={useList(listFavourites, {}, {keep: 1})}
        keyOf={({userId}) => userId}
        renderItem={renderCard}
        header={
          <Text variant="caption" color="muted">
            {t('private')}
          </Text>
        }
        empty={
          <EmptyState
            icon={Star}
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={{label: t('openDiscover'), onPress: () => openTab('Discover')}}
          />
        }
      />
    </Screen>
  );
}
