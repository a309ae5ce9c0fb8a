import Fastify from 'fastify';
import {startSeaweed} from '../../../scripts/support/seaweed.ts';
import {s3Store} from '../../src/services/media/s3.ts';
import {startAppStore} from '../stand-ins/appStore.ts';
import {startFirebase} from '../stand-ins/firebase.ts';
import {startGooglePlay} from '../stand-ins/googlePlay.ts';
import {startSmtp} from '../stand-ins/smtp.ts';
import {TencentStandIn} from '../stand-ins/tencent.ts';
import {startGate, type Gate} from './gate.ts';

export type Delivery = 'socket' | 'tencent';

const portOf = (url: string) => Number(new URL(url).port);

/** Every outside service, each behind its gate, and the settings that lead a server to them. */
export async function startOutside(stack: AsyncDisposableStack, delivery: Delivery) {
  const closing = <Part extends {close(): unknown}>(part: Part) =>
    stack.adopt(part, async () => void (await part.close()));
  const gates: Record<string, Gate> = {};
  const gated = async (name: string, port: number) =>
    (gates[name] = closing(await startGate(port)));
  const now = () => new Date();

  const s3 = stack.adopt(await startSeaweed(), seaweed => seaweed.stop()).env;
  const smtp = closing(await startSmtp());
  const firebase = closing(await startFirebase());
  const google = closing(await startGooglePlay(now));
  const apple = await startAppStore(now);
  const appleApi = closing(Fastify({forceCloseConnections: true}));
  appleApi.all('/*', ({url}) => {
    const {pathname, searchParams} = new URL(url, 'http://127.0.0.1');
    return apple.answer(pathname, searchParams);
  });
  const appleUrl = await appleApi.listen({host: '127.0.0.1', port: 0});

  const env: Record<string, string> = {
    ...s3,
    S3_ENDPOINT: (await gated('S3', portOf(s3.S3_ENDPOINT))).url,
    SMTP_URL: `smtp://127.0.0.1:${(await gated('SMTP', portOf(smtp.url))).port}`,
    STAND_INS: JSON.stringify({
      appleUrl: (await gated('App Store', portOf(appleUrl))).url,
      appleRoot: apple.root.toString('base64'),
      googleUrl: (await gated('Google Play', portOf(google.url))).url,
      pushPort: (await gated('push', firebase.port)).port,
    }),
  };

  const tencent = delivery === 'tencent' ? new TencentStandIn() : undefined;
  if (tencent) {
    Object.assign(env, await tencent.start());
    stack.defer(() => tencent.stop());
    env.TENCENT_URL = (await gated('Tencent', portOf(env.TENCENT_URL))).url;
  }

  const bucket = closing(
    s3Store({
      bucket: s3.S3_BUCKET,
      region: 'eu-central-1',
      endpoint: s3.S3_ENDPOINT,
      accessKeyId: s3.S3_ACCESS_KEY_ID,
      secretAccessKey: s3.S3_SECRET_ACCESS_KEY,
    }),
  );
  return {env, gates, smtp, firebase, google, apple, tencent, bucket};
}
