export {countHidden, loadDealBreakers, saveDealBreakers} from './dealBreakers.ts';
