import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CoinsIcon from 'lucide-react-native/icons/coins';
import type {ReactNode} from 'react';
import {Banner, Card, Column, Icon, Row, Text} from '../../../components';
import {useTexts} from '../../../hooks';
import {useMe} from '../../auth';

export function Balance({
  shortfall = 0,
  action,
}: {
  shortfall?: number;
  action?: ReactNode;
}): ReactNode {
  const t = useTexts('coins');
  const {coins} = useMe();
  return (
    <Card>
      <Row wrap justify="space-between">
        <Row gap="md" wrap style={{flexShrink: 1}}>
          <Icon icon={CoinsIcon} size={28} color="accent" />
          <Column gap="none" accessible testID="coin-balance" style={{flexShrink: 1}}>
            <Text variant="caption" color="muted">
              {t('balance')}
            </Text>
            <Text variant="name">{t('coins', {count: coins})}</Text>
          </Column>
        </Row>
        {action}
      </Row>
      {shortfall > 0 && <Banner icon={CircleAlert} message={t('shortfall', {count: shortfall})} />}
    </Card>
  );
}
