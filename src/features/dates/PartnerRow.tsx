import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {MemberRef} from '#contract/members/views';
import {Column, ListRow, space} from '../../components';
import {useNavigate, useTexts} from '../../hooks';
import {MemberAvatar, useMemberName} from '../members';

/** Who a date is with, at the top of its card. It leads to their conversation. */
export function PartnerRow({partner}: {partner: MemberRef}): ReactNode {
  const t = useTexts('dates');
  const {open} = useNavigate();
  const name = useMemberName()(partner);
  return (
    <Column style={styles.snug}>
      <ListRow
        flush
        leading={<MemberAvatar member={partner} size={40} />}
        title={name}
        aria-label={`${t('conversation')}: ${name}`}
        onPress={() => open('Conversation', {userId: partner.userId})}
      />
    </Column>
  );
}

const styles = StyleSheet.create({snug: {marginVertical: -space.md}});
