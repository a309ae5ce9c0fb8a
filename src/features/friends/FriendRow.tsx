import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {FriendList, FriendView} from '#contract/friends/endpoints';
import {Button, IconButton, ListRow, Row, space, useActionSheet} from '../../components';
import {useFormats, useNavigate, useOnline, useTexts} from '../../hooks';
import {MemberAvatar, useMemberName} from '../members';
import {useFriendActions} from './useFriendActions';

export function FriendRow({member, since, list}: FriendView & {list: FriendList}): ReactNode {
  const t = useTexts('friends');
  const {date} = useFormats();
  const {open} = useNavigate();
  const showMenu = useActionSheet();
  const disabled = !useOnline();
  const {userId} = member;
  const name = useMemberName()(member);
  const {on, isSending} = useFriendActions(userId);
  const actions = on[list];
  const awaitsAnswer = list === 'received';

  return (
    <View>
      <ListRow
        flush
        leading={<MemberAvatar member={member} />}
        title={name}
        subtitle={t(`${list}Since`, {date: date(since)})}
        onPress={member.state === 'visible' ? () => open('Member', {userId}) : undefined}
        actions={
          awaitsAnswer ? undefined : (
            <IconButton
              icon={Ellipsis}
              label={`${t('options')}: ${name}`}
              disabled={disabled || isSending}
              onPress={() => showMenu({title: name, actions})}
            />
          )
        }
      />
      {awaitsAnswer && (
        <Row wrap style={styles.answers}>
          {actions.map(({label, busy, onPress}, index) => (
            <Button
              key={label}
              compact
              variant={index === 0 ? 'primary' : 'secondary'}
              label={label}
              aria-label={`${label}: ${name}`}
              disabled={disabled}
              busy={busy}
              onPress={onPress}
              style={styles.answer}
            />
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  answers: {paddingBottom: space.lg},
  answer: {flexGrow: 1, minWidth: '45%'},
});
