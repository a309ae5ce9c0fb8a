import {createPrivateKey, X509Certificate} from 'node:crypto';
import {readFileSync} from 'node:fs';
import * as z from 'zod';
import {defineSettings} from '../../services/deps.ts';
import {allOrNone, emailList, fromFile} from '../../services/settings.ts';

const appStore = z.object({
  APPLE_BUNDLE_ID: z.string(),
  APPLE_APP_ID: z.string().regex(/^\d+$/, 'must be a number').transform(Number),
  APPLE_ISSUER_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_KEY_FILE: fromFile('a readable .p8 key', file =>
    createPrivateKey(readFileSync(file)).export({type: 'pkcs8', format: 'pem'}).toString(),
  ),
  APPLE_ROOT_CERTIFICATE_FILES: fromFile('readable certificates', files =>
    files.split(',').map(file => new X509Certificate(readFileSync(file.trim())).raw),
  ),
});

const serviceAccountKey = z.object({client_email: z.string(), private_key: z.string()});

const googlePlay = z.object({
  GOOGLE_PLAY_PACKAGE: z.string(),
  GOOGLE_PLAY_KEY_FILE: fromFile("a service account's readable JSON key", file =>
    serviceAccountKey.parse(JSON.parse(readFileSync(file, 'utf8'))),
  ),
  GOOGLE_PLAY_PUSH_ACCOUNT: z.email(),
});

export const appStoreSettings = defineSettings(allOrNone(appStore));
export const googlePlaySettings = defineSettings(allOrNone(googlePlay));
export const testerSettings = defineSettings(z.object({STORE_TESTER_EMAILS: emailList}));
