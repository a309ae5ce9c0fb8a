import {on} from '../../services/deps.ts';
import type {Feature} from '../../services/feature.ts';
import {messageSent} from '../signals.ts';
import {forgetOpeners, noteOpener} from './openers.ts';

export const feature: Feature = {
  jobs: [forgetOpeners],
  reactions: [
    on(messageSent, async (tx, deps, {opener, senderId, text}) => {
      if (opener) await noteOpener(tx, deps, senderId, text);
    }),
  ],
};
