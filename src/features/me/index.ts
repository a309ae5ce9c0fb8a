export {MeMenu} from './MeMenu';
export {useWaitingCount} from './useWaitingCount';
