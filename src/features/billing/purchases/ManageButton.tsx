import ExternalLink from 'lucide-react-native/icons/external-link';
import type {ReactNode} from 'react';
import {Linking} from 'react-native';
import type {SubscriptionView} from '#contract/billing/views';
import {Button, useToast} from '../../../components';
import {useTexts} from '../../../hooks';
import {getShop} from '../../../services/purchases';

/** For a subscription that was bought on another kind of device. */
const STORE_PAGES = {
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions',
};

export function ManageButton({subscription}: {subscription: SubscriptionView}): ReactNode {
  const t = useTexts('purchases');
  const toast = useToast();
  const {platform, productId} = subscription;

  function manage() {
    const shop = getShop();
    const opening =
      shop?.platform === platform
        ? shop.manageSubscription(productId)
        : Linking.openURL(STORE_PAGES[platform]);
    return opening.catch(() => toast(t('failed')));
  }

  return (
    <Button variant="secondary" compact icon={ExternalLink} label={t('manage')} onPress={manage} />
  );
}
