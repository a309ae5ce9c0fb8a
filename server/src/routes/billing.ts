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
  receiveAppStoreNotice,
  receiveGooglePlayNotice,
} from '../features/billing/index.ts';
import {handle} from '../services/http/route.ts';

export const routes = [
  handle(getCoins, ({deps, caller, query}) => coinHistory(deps, caller.userId, query.cursor)),
  handle(spendOnBoost, ({deps, caller, body}) => boostProfile(deps, caller.userId, body.clientId)),
  handle(verifyPurchase, ({deps, caller, body}) => claimPurchase(deps, caller.userId, body)),
  handle(appStoreNotification, ({deps, body}) => receiveAppStoreNotice(deps, body)),
  handle(googlePlayNotification, ({deps, body, request}) =>
    receiveGooglePlayNotice(deps, {...body.message, authorization: request.headers.authorization}),
  ),
];
