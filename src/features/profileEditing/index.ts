export {EditProfile} from './EditProfile';
export {MyProfile} from './MyProfile';
export type {ProfilePart} from './parts';
