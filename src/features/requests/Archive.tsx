import ArchiveIcon from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type {ReactNode} from 'react';
import {listConversations} from '#contract/chat/endpoints';
import type {Conversation} from '#contract/chat/views';
import {EmptyState, IconButton, ListRow, PagedList, Screen} from '../../components';
import {useFormats, useList, useNavigate, useOnline, useTexts} from '../../hooks';
import {MemberAvatar, useMemberName} from '../members';
import {useTidy} from './useTidy';

function ArchivedRow({id, partner, lastMessage}: Conversation) {
  const t = useTexts('requests');
  const {open} = useNavigate();
  const tidy = useTidy();
  const name = useMemberName()(partner);
  return (
    <ListRow
      flush
      leading={<MemberAvatar member={partner} />}
      title={name}
      subtitle={useFormats().date(lastMessage.sentAt)}
      onPress={() => open('Conversation', {userId: partner.userId})}
      actions={
        <IconButton
          icon={ArchiveRestore}
          label={t('unarchiveNamed', {name})}
          disabled={!useOnline()}
          onPress={() => tidy(id, 'unarchive')}
        />
      }
    />
  );
}

const renderRow = (conversation: Conversation) => <ArchivedRow {...conversation} />;

export function Archive(): ReactNode {
  const t = useTexts('requests');
  return (
    <Screen title={t('archive')} scroll={false}>
      <PagedList
        list={useList(listConversations, {query: {folder: 'archive'}}, {keep: 2})}
        keyOf={({id}) => id}
        renderItem={renderRow}
        empty={
          <EmptyState icon={ArchiveIcon} title={t('archiveEmpty')} message={t('archiveHint')} />
        }
      />
    </Screen>
  );
}
