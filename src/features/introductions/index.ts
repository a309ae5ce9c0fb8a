export {Introductions} from './Introductions';
