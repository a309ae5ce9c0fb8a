export {Verification} from './Verification';
