export {changeLanguage, loadMe} from './me.ts';
