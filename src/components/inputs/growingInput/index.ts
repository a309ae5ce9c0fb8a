import type {GrowingInput} from './types';

/** A phone's input grows by itself, and its Return key starts a new line. */
export const growingInput: GrowingInput = () => ({multiline: true});
