import type {Keyboard} from './types';

export const keyboard: Keyboard = {hasKeys: false, listen: () => () => undefined};
