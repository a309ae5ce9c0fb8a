export {MeMenu} from './me/MeMenu';
export {useWaitingCount} from './me/useWaitingCount';
export {Settings} from './settings/Settings';
