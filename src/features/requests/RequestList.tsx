import Inbox from 'lucide-react-native/icons/inbox';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type {ReactNode} from 'react';
import {listConversations} from '#contract/chat/endpoints';
import type {Conversation} from '#contract/chat/views';
import {EmptyState, IconButton, PagedList, Screen} from '../../components';
import {useList, useNavigate, useTexts} from '../../hooks';
import {RequestCard} from './RequestCard';

const renderRequest = (request: Conversation) => <RequestCard request={request} />;

export function RequestList(): ReactNode {
  const t = useTexts('requests');
  const {open} = useNavigate();
  const settings = (
    <IconButton
      icon={SlidersHorizontal}
      label={t('settings')}
      onPress={() => open('RequestSettings')}
    />
  );
  return (
    <Screen title={t('title')} actions={settings} scroll={false}>
      <PagedList
        shape="textCards"
        list={useList(listConversations, {query: {folder: 'requests'}}, {keep: 2})}
        keyOf={({id}) => id}
        renderItem={renderRequest}
        empty={<EmptyState icon={Inbox} title={t('noneTitle')} message={t('noneHint')} />}
      />
    </Screen>
  );
}
