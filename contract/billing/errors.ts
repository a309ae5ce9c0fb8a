import {defineErrors} from '../common/errors.ts';

export const coinErrors = defineErrors('billing', {
  insufficient_coins: {status: 409},
  boost_active: {status: 409},
  profile_not_visible: {status: 409},
});

export const purchaseErrors = defineErrors('billing', {
  invalid_purchase: {status: 422},
  wrong_app: {status: 422},
  unknown_product: {status: 422},
  wrong_account: {status: 409},
  test_purchase: {status: 409},
  purchase_pending: {status: 409},
  purchase_refunded: {status: 409},
  store_unavailable: {status: 503},
});
