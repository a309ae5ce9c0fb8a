export {ExpiryWatch} from './ExpiryWatch';
export {PlanPicker} from './PlanPicker';
export {PremiumCard} from './PremiumCard';
export {PremiumStatus} from './PremiumStatus';
export {useTexts as usePremiumTexts} from './texts';
export {usePremium} from './usePremium';
