import type {Area} from '../area';

export const ranking: Area = {};
