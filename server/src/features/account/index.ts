export {changeLanguage, loadMe} from './me.ts';
export {deleteAccount} from './deleteAccount.ts';
export {exportAccount} from './exportAccount.ts';
