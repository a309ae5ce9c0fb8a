import {ExpiryWatch, PurchaseCourier} from '../../features/billing';
import type {Area} from '../area';

declare module '../../hooks/useNavigate' {
  interface RouteParams {
    Premium: {first?: 'coins'} | undefined;
    CoinHistory: undefined;
  }
}

export const billing: Area = {
  screens: {
    Premium: {
      path: 'premium',
      access: 'activeAccount',
      page: () => import('../../pages/PremiumPage'),
    },
    CoinHistory: {
      path: 'premium/coins',
      access: 'activeAccount',
      page: () => import('../../pages/CoinHistoryPage'),
    },
  },
  background: [
    {access: 'activeAccount', component: PurchaseCourier},
    {access: 'member', component: ExpiryWatch},
  ],
};
