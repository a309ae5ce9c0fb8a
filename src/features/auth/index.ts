export {AccountGate, useMe, useMeIfActive, useProfile, type Account} from './account';
export {AddressProof} from './AddressProof';
export {SignIn} from './SignIn';
export {openSession, useSignOut} from './signInOut';
export {Welcome, WelcomeAddition} from './Welcome';
