export {saveDevice} from './devices.ts';
export {loadSubscriber, mailSubscriber} from './mail/send.ts';
export {forgetSeen, loadWaitingLinks} from './mail/waitingNews.ts';
export {takesPushes} from './pushToPhones.ts';
export {changeSettings, loadSettings} from './settings.ts';
