import Heart from 'lucide-react-native/icons/heart';
import type {ReactNode} from 'react';
import {getLikesSummary, listLikes} from '#contract/likes/endpoints';
import type {ReceivedLike} from '#contract/likes/views';
import {Column, EmptyState, PagedList, Screen, Text} from '../../components';
import {useList, useNavigate, useQuery, useTexts} from '../../hooks';
import {MemberCardView} from '../members';
import {WithChoices} from './ChoiceButtons';
import {WhatTheyLike} from './LikedPartView';

const renderLike = (like: ReceivedLike) => (
  <Column gap="sm" style={{flexGrow: 1}}>
    <WhatTheyLike name={like.displayName} about={like.about} />
    <MemberCardView card={like} />
  </Column>
);

export function LikesYou(): ReactNode {
  const t = useTexts('likes');
  const {openTab} = useNavigate();
  const list = useList(listLikes, {}, {keep: 1});
  const {data: summary} = useQuery(getLikesSummary, {}, {keep: 1});
  return (
    <Screen title={t('title')} scroll={false} wide>
      <WithChoices>
        <PagedList
          shape="cards"
          list={list}
          keyOf={({userId}) => userId}
          renderItem={renderLike}
          header={
            <Text variant="caption" color="muted">
              {t('howItWorks')} {summary && t('left', {count: summary.likesLeft})}
            </Text>
          }
          empty={
            <EmptyState
              icon={Heart}
              title={t('emptyTitle')}
              message={t('emptyMessage')}
              action={{label: t('openDiscover'), onPress: () => openTab('Discover')}}
            />
          }
        />
      </WithChoices>
    </Screen>
  );
}
