export {buy, useCheckout} from './checkout';
export {CheckoutNotice, useCheckoutNews} from './CheckoutNotice';
export {ManageButton} from './ManageButton';
export {PriceList} from './PriceList';
export {PurchaseCourier} from './PurchaseCourier';
export {RestoreButton} from './RestoreButton';
export {ShopNote} from './ShopNote';
export {usePrices, type PriceQuery} from './usePrices';
export {useStoreName} from './useStoreName';
