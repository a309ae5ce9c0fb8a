import {
  appStoreNotification,
  getCoins,
  googlePlayNotification,
  spendOnBoost,
  verifyPurchase,
} from '#contract/billing/endpoints';
import {
  boostProfile,
  claimPurchase,
  coinHistory,
  receiveAppStoreNotification,
  receiveGooglePlayNotification,
} from '../features/billing/index.ts';
import {handle} from '../services/http/route.ts';

export const routes = [
  handle(getCoins, ({deps, caller, query}) => coinHistory(deps, caller.userId, query.cursor)),
  handle(spendOnBoost, ({deps, caller, body}) => boostProfile(deps, caller.userId, body.clientId)),
  handle(verifyPurchase, ({deps, caller, body}) => claimPurchase(deps, caller.userId, body)),
  handle(appStoreNotification, ({deps, body}) => receiveAppStoreNotification(deps, body)),
  handle(googlePlayNotification, ({deps, body, request}) =>
    receiveGooglePlayNotification(deps, {
      ...body.message,
      authorization: request.headers.authorization,
    }),
  ),
];
