import {cert} from 'firebase-admin/app';
import * as z from 'zod';
import {defineSettings, type Provider} from '../deps.ts';
import {createFirebaseSender} from './sender.ts';
import type {PushSender} from './types.ts';

const firebaseSettings = defineSettings(
  z.object({
    FIREBASE_KEY_FILE: z
      .string()
      .transform((path, context) => {
        try {
          return cert(path);
        } catch {
          context.addIssue("must be the path of a service account's JSON key");
          return z.NEVER;
        }
      })
      .optional(),
  }),
);

/** Null on a server that has no Firebase key, and so sends no pushes. */
export const pushSender: Provider<PushSender | null> = deps => {
  const credential = deps.use(firebaseSettings).FIREBASE_KEY_FILE;
  return credential ? createFirebaseSender({credential}) : null;
};
