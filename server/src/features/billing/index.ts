export {boostProfile} from './boost.ts';
export {claimPurchase} from './claimPurchase.ts';
export {entitlementOf, hasPremiumSql, requirePremium} from './entitlement.ts';
export {coinHistory, coinsOf, spendCoins} from './ledger.ts';
export {receiveAppStoreNotification, receiveGooglePlayNotification} from './storeNotifications.ts';
export {stores} from './stores.ts';
