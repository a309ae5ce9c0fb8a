export {AccountGate, useMe, useMeIfActive, useProfile, type Account} from './account';
export {AddressProof, type MailedLink} from './AddressProof';
export {SignIn} from './SignIn';
export {openSession, useSignOut} from './signInOut';
export {useBadges} from './useBadges';
export {Welcome, WelcomeAddition} from './Welcome';
