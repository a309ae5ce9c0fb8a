import type {InterceptBack} from './types';

// The navigator counts the history's entries, so a step or a sheet adds none of its own. Instead,
// a Back that is meant for one is undone before the navigator hears of it.

const FLOOR = 'floor';
const supported = 'navigation' in window;
const handlers: {onBack: () => void}[] = [];
let undoing: {key: string; onBack: () => void} | undefined;

const entryBefore = () => navigation.entries()[(navigation.currentEntry?.index ?? 0) - 1];

/** From the app's first entry, Back would unload the page. This puts another beneath it. */
function layFloor(): void {
  if (entryBefore()?.sameDocument) return;
  const state: unknown = history.state;
  history.replaceState(FLOOR, '');
  history.pushState(state === FLOOR ? null : state, '');
}

function noteBack({navigationType, userInitiated, destination}: NavigateEvent): void {
  const from = navigation.currentEntry;
  const handler = handlers.at(-1);
  if (!from || !handler || !userInitiated || navigationType !== 'traverse') return;
  if (destination.sameDocument && destination.index < from.index) {
    undoing ??= {key: from.key, onBack: handler.onBack};
  }
}

function undoBack(event: PopStateEvent): void {
  if (!undoing) {
    if (event.state === FLOOR) history.back();
    return;
  }
  event.stopImmediatePropagation();
  const {key, onBack} = undoing;
  if (navigation.currentEntry?.key !== key) return void navigation.traverseTo(key);
  undoing = undefined;
  onBack();
}

if (supported) {
  navigation.addEventListener('navigate', noteBack);
  addEventListener('popstate', undoBack, {capture: true});
}

export const interceptBack: InterceptBack = onBack => {
  const handler = {onBack};
  handlers.push(handler);
  if (supported) layFloor();
  return () => void handlers.splice(handlers.indexOf(handler), 1);
};
