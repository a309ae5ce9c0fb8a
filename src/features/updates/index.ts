export {UpdateGate} from './UpdateGate';
