export {ProfileContent, Tags} from './content';
export {MemberProfile, useMember} from './MemberProfile';
export {PhotoCarousel} from './carousel/PhotoCarousel';
