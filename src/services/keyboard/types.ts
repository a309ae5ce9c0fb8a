export interface Keyboard {
  /** Whether this platform reports presses of a physical keyboard. */
  hasKeys: boolean;
  /**
   * Calls the listener with a key in lower case, or `submit` for Ctrl or ⌘ with Enter. It returns
   * whether it used the key. Held keys and typing in a field are not reported.
   */
  listen(listener: (key: string) => boolean): () => void;
}
