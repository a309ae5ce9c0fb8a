import {
  NewsOnScreen,
  PushInvitation,
  PushReceiver,
  PushSignOut,
  UnreadInTab,
} from '../../features/notifications';
import type {Area} from '../area';

export const notifications: Area = {
  background: [
    {access: 'guest', component: PushSignOut},
    {access: 'activeAccount', component: PushReceiver},
    {access: 'member', component: PushInvitation},
    {access: 'member', component: NewsOnScreen},
    {access: 'member', component: UnreadInTab},
  ],
};
