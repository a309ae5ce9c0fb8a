import {DateUpdates, useProposalsToAnswer} from '../../features/dates';
import type {Area} from '../area';

declare module '../../hooks/useNavigate' {
  interface RouteParams {
    ProposeDate: {userId: string; counterTo?: string};
    Date: {dateId: string};
  }
}

export const dates: Area = {
  screens: {
    ProposeDate: {
      path: 'propose/:userId',
      access: 'member',
      page: () => import('../../pages/ProposeDatePage'),
    },
    Date: {path: 'dates/:dateId', access: 'member', page: () => import('../../pages/DatePage')},
  },
  tabs: {Dates: {page: () => import('../../pages/DatesPage'), useBadge: useProposalsToAnswer}},
  background: [{access: 'member', component: DateUpdates}],
};
