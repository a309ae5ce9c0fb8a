export {NewsOnScreen} from './NewsOnScreen';
export {NotificationSettings} from './NotificationSettings';
export {PushInvitation} from './PushInvitation';
export {PushReceiver} from './PushReceiver';
export {PushSignOut} from './registration';
export {UnreadInTab} from './UnreadInTab';
