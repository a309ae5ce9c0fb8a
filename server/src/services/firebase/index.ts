import {cert} from 'firebase-admin/app';
import * as z from 'zod';
import {defineSettings, type Provider} from '../deps.ts';
import {fromFile} from '../settings.ts';
import {createFirebaseSender} from './sender.ts';
import type {PushSender} from './types.ts';

export const firebaseSettings = defineSettings(
  z.object({FIREBASE_KEY_FILE: fromFile("a service account's readable JSON key", cert).optional()}),
);

/** Null on a server that has no Firebase key, and so sends no pushes. */
export const pushSender: Provider<PushSender | null> = deps => {
  const credential = deps.use(firebaseSettings).FIREBASE_KEY_FILE;
  return credential ? createFirebaseSender({credential}) : null;
};
