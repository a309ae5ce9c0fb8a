import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, Row, space, Text} from '../../../components';
import {useAnnouncement, useOnline, useTexts} from '../../../hooks';
import {chat} from '../store';
import type {Outgoing} from '../state/writingSlice';
import {Bubble} from './Bubble';

export function OutgoingRow({
  outgoing,
  partnerId,
}: {
  outgoing: Outgoing;
  partnerId: string;
}): ReactNode {
  const t = useTexts('chat');
  const common = useTexts('common');
  const online = useOnline();
  const {text, status, clientId} = outgoing;
  const isFailed = status === 'failed';
  useAnnouncement(isFailed ? t(status) : null);
  return (
    <View style={styles.row}>
      <Bubble text={text} author={t('you')} isOwn hasTail isFailed={isFailed} />
      {isFailed ? (
        <Row wrap gap="none" justify="flex-end" style={styles.actions}>
          <Text role="alert" variant="caption" color="danger" style={styles.failure}>
            {t(status)}
          </Text>
          <Button
            compact
            variant="quiet"
            label={t('edit')}
            onPress={() => chat.takeBack(partnerId, clientId)}
          />
          <Button
            compact
            variant="quiet"
            label={common('retry')}
            disabled={!online}
            onPress={() => chat.retry(partnerId)}
          />
        </Row>
      ) : (
        <Text variant="tiny" color="muted">
          {t(status)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-end', paddingBottom: space.md},
  actions: {maxWidth: '100%'},
  failure: {paddingRight: space.md},
});
