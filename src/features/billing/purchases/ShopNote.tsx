import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactNode} from 'react';
import {Banner} from '../../../components';
import {useSay, useTexts} from '../../../hooks';
import {getShop} from '../../../services/purchases';

/** Says so when this is not a place where real purchases are made. */
export function ShopNote(): ReactNode {
  const t = useTexts('purchases');
  const say = useSay();
  const shop = getShop();
  if (!shop) {
    return (
      <Banner
        tone="neutral"
        icon={Smartphone}
        title={t('phoneOnly')}
        message={t('phoneOnlyHint')}
      />
    );
  }
  const {standIn} = shop;
  return (
    standIn && (
      <Banner icon={FlaskConical} title={say(standIn.title)} message={say(standIn.explanation)} />
    )
  );
}
