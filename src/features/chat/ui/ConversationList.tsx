import {useFocusEffect} from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type {ReactNode} from 'react';
import {EmptyState, PagedList, Screen} from '../../../components';
import {useNavigate, useTexts} from '../../../hooks';
import {chat} from '../store';
import {useConversationList} from '../hooks';
import {ConversationRow} from './ConversationRow';

const keyOf = (partnerId: string) => partnerId;
// No event tells of a partner's new photo.
const refreshQuietly = () => void chat.refreshList();
const renderItem = (partnerId: string) => <ConversationRow partnerId={partnerId} />;

/** `children` stand above the conversations. */
export function ConversationList({children}: {children: ReactNode}): ReactNode {
  const t = useTexts('chat');
  const navigate = useNavigate();
  const list = useConversationList();
  useFocusEffect(refreshQuietly);
  const action = {label: t('openDiscover'), onPress: () => navigate.openTab('Discover')};
  return (
    <Screen title={t('title')} scroll={false}>
      <PagedList
        list={list}
        header={children}
        keyOf={keyOf}
        renderItem={renderItem}
        empty={
          <EmptyState
            icon={MessageCircle}
            title={t('noneTitle')}
            message={t('noneHint')}
            action={action}
          />
        }
      />
    </Screen>
  );
}
