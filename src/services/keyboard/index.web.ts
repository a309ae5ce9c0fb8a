import type {Keyboard} from './types';

function keyOf({key, ctrlKey, metaKey, altKey, repeat, target}: KeyboardEvent): string | null {
  if (repeat || altKey) return null;
  if (ctrlKey || metaKey) return key === 'Enter' ? 'submit' : null;
  const typing = target instanceof HTMLElement && target.matches('input, textarea, select');
  return typing ? null : key.toLowerCase();
}

export const keyboard: Keyboard = {
  hasKeys: true,
  listen(listener) {
    function onKeyDown(event: KeyboardEvent) {
      const key = keyOf(event);
      if (!key || !listener(key)) return;
      event.preventDefault();
      event.stopPropagation();
    }
    // While capturing, because text fields and buttons keep their key presses to themselves.
    document.addEventListener('keydown', onKeyDown, true);
    return () => document.removeEventListener('keydown', onKeyDown, true);
  },
};
