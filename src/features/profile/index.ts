export {ConsentBanner, ConsentCard} from './ConsentCard';
export {InterestPicker} from './fields/InterestPicker';
export {TownField, type Town} from './fields/TownField';
export {LifePlansInvitation} from './LifePlansInvitation';
export {PrivacySwitches, ProfileSwitch} from './PrivacySwitches';
export {ReviewBanner} from './ReviewBanner';
export {saveProfile, useProfile} from './useProfile';
export {useSoughtGenders} from './useSoughtGenders';
