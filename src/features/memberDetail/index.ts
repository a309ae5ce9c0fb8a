export {PhotoCarousel} from './carousel/PhotoCarousel';
export {MemberProfile} from './MemberProfile';
export {ProfileContent} from './ProfileContent';
export {Tags} from './Tags';
