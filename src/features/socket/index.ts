export {LiveAccount} from './LiveAccount';
