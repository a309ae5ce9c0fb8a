import type {ProductId} from '#contract/billing/products';
import {useConfirm} from '../../../components';
import {useTexts} from '../../../hooks';
import {useMe} from '../../auth';
import {buy} from './checkout';
import {debtFor} from './owed';

/** An awaited payment may have been given up without our knowing, so it only makes us ask. */
export function useBuy(): (productId: ProductId) => Promise<void> {
  const t = useTexts('purchases');
  const confirm = useConfirm();
  const {userId} = useMe();
  const question = {title: t('againQuestion'), message: t('againCost'), confirmLabel: t('again')};
  return async productId => {
    if (!debtFor(productId) || (await confirm(question))) await buy(productId, userId);
  };
}
