import type {ReactNode} from 'react';
import {Linking} from 'react-native';
import {Button, Column, Row} from '../../components';
import {useLanguage, useOnline} from '../../hooks';
import {apiOrigin} from '../../services/http';
import {getShop} from '../../services/purchases';
import {restore, useCheckout} from './checkout';
import {useTexts} from './texts';

export function ShopActions(): ReactNode {
  const t = useTexts();
  const language = useLanguage();
  const online = useOnline();
  const {step} = useCheckout();
  const shop = getShop();
  return (
    <Column gap="xs">
      {shop && (
        <Button
          variant="secondary"
          label={t('restore')}
          busy={step === 'restoring'}
          disabled={!online}
          onPress={() => restore(shop)}
        />
      )}
      <Row wrap justify="center">
        {(['terms', 'privacy'] as const).map(page => (
          <Button
            key={page}
            variant="quiet"
            compact
            label={t(page)}
            onPress={() => Linking.openURL(`${apiOrigin}/legal/${page}?lang=${language}`)}
          />
        ))}
      </Row>
    </Column>
  );
}
