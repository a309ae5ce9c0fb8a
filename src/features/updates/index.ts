export {UpdateGate, UpdateNeeded} from './UpdateGate';
