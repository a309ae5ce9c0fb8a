import type {GrowingInput} from './types';

/** Enter submits and Shift+Enter starts a new line. */
export const growingInput: GrowingInput = onSubmit => ({
  multiline: true,
  numberOfLines: 1,
  onKeyPress(event) {
    const {key, shiftKey, isComposing} = event.nativeEvent as Partial<KeyboardEvent>;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    onSubmit();
  },
});
