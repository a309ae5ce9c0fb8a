import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactNode} from 'react';
import {listBlocks, type BlockedMember} from '#contract/blocks/endpoints';
import {Button, EmptyState, ListRow, PagedList, Screen} from '../../components';
import {useFormats, useList, useNavigate, useOnline, useTexts} from '../../hooks';
import {MemberAvatar, useMemberName} from '../members';
import {useBlocking} from './useBlocking';

function BlockedRow({member, blockedAt}: BlockedMember) {
  const t = useTexts('blocks');
  const {date} = useFormats();
  const {open} = useNavigate();
  const online = useOnline();
  const change = useBlocking();
  const name = useMemberName()(member);
  return (
    <ListRow
      flush
      leading={<MemberAvatar member={member} />}
      title={name}
      subtitle={t('since', {date: date(blockedAt)})}
      onPress={() => open('Member', {userId: member.userId})}
      actions={
        <Button
          compact
          variant="secondary"
          label={t('unblock')}
          aria-label={t('unblockNamed', {name})}
          disabled={!online}
          onPress={() => change('unblock', member.userId)}
        />
      }
    />
  );
}

const renderRow = (blocked: BlockedMember) => <BlockedRow {...blocked} />;

export function BlockedMembers(): ReactNode {
  const t = useTexts('blocks');
  return (
    <Screen title={t('title')} scroll={false}>
      <PagedList
        list={useList(listBlocks, {}, {keep: 1})}
        keyOf={({member}) => member.userId}
        renderItem={renderRow}
        empty={
          <EmptyState icon={ShieldCheck} title={t('emptyTitle')} message={t('emptyMessage')} />
        }
      />
    </Screen>
  );
}
