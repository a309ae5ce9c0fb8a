import {notificationRequested, type Notification} from '../../src/features/signals.ts';
import type {Extension} from '../../src/server.ts';
import {on} from '../../src/services/deps.ts';
import {say} from '../../src/services/say.ts';

/** Records the notifications that features ask for. `textsFor` reads a member's, in English. */
export function notificationLog(): {
  extension: Extension;
  textsFor(member: {id: string}): string[];
} {
  const requested: Notification[] = [];
  const record = on(notificationRequested, (_tx, _deps, notification) =>
    Promise.resolve(requested.push(notification)),
  );
  return {
    extension: {features: [{reactions: [record]}]},
    textsFor: ({id}) =>
      requested
        .filter(({userId, kind}) => userId === id && kind !== 'reviews')
        .map(({text}) => say(text, 'en', {name: '{name}'})),
  };
}
