export {DealBreakersForm} from './DealBreakersForm';
export {DealBreakersOffer} from './DealBreakersOffer';
