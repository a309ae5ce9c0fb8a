export {DealBreakersForm} from './DealBreakersForm';
