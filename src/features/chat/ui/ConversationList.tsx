import {useFocusEffect} from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type {ReactNode} from 'react';
import {EmptyState, IconButton, PagedList, Screen, Text} from '../../../components';
import {useNavigate, useTexts} from '../../../hooks';
import {chat} from '../store';
import {useConversationList, useRequests} from '../hooks';
import {ConversationRow} from './ConversationRow';
import {InboxRequests} from './InboxRequests';

const keyOf = (partnerId: string) => partnerId;
// No event tells of a partner's new photo.
const refreshQuietly = () => void chat.refreshList();
const renderItem = (partnerId: string) => <ConversationRow partnerId={partnerId} />;

/** `children` stand above the conversations. */
export function ConversationList({children}: {children: ReactNode}): ReactNode {
  const t = useTexts('chat');
  const navigate = useNavigate();
  const list = useConversationList();
  const requests = useRequests();
  const hasRequests = requests.total > 0;
  const ofRequests = useTexts('requests');
  useFocusEffect(refreshQuietly);
  const action = {label: t('openDiscover'), onPress: () => navigate.openTab('Discover')};
  return (
    <Screen
      title={t('title')}
      actions={
        <IconButton
          icon={Archive}
          label={ofRequests('archive')}
          onPress={() => navigate.open('Archive')}
        />
      }
      scroll={false}
    >
      <PagedList
        list={list}
        header={
          <>
            {children}
            {hasRequests && <InboxRequests {...requests} />}
            {hasRequests && !!list.items?.length && (
              <Text variant="heading" level={2}>
                {ofRequests('conversations')}
              </Text>
            )}
          </>
        }
        keyOf={keyOf}
        renderItem={renderItem}
        empty={
          !hasRequests && (
            <EmptyState
              icon={MessageCircle}
              title={t('noneTitle')}
              message={t('noneHint')}
              action={action}
            />
          )
        }
      />
    </Screen>
  );
}
