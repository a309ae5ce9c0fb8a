import type {TextInputProps} from 'react-native';

/** The props that make an input grow with its text. `onSubmit` is for Enter on a keyboard. */
export type GrowingInput = (onSubmit: () => void) => TextInputProps;
