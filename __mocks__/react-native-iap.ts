// The real module reaches for its native half as soon as it is imported; its enums do not.
export {ErrorCode} from '../node_modules/react-native-iap/src/types';

const subscription = () => ({remove() {}});

export const initConnection = jest.fn(async () => true);
export const purchaseUpdatedListener = jest.fn(subscription);
export const purchaseErrorListener = jest.fn(subscription);
export const fetchProducts = jest.fn(async () => []);
export const getAvailablePurchases = jest.fn(async () => []);
export const getPendingTransactionsIOS = jest.fn(async () => []);
export const requestPurchase = jest.fn(async () => null);
export const finishTransaction = jest.fn(async () => {});
export const restorePurchases = jest.fn(async () => {});
export const deepLinkToSubscriptions = jest.fn(async () => {});
