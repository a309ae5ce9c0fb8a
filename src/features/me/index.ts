export {MeMenu} from './MeMenu';
