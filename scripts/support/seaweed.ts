import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {globSync} from 'node:fs';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {
  CreateBucketCommand,
  DeleteObjectCommand,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import {freePort} from './freePort.ts';

const CREDENTIALS = {accessKeyId: 'throwaway', secretAccessKey: 'throwaway-secret'};
const BUCKET = 'photos';
const START_ATTEMPTS = 300;
const PORT_FLAGS = ['master', 'volume', 'filer', 's3'].flatMap(part => [
  `${part}.port`,
  `${part}.port.grpc`,
]);

export interface Seaweed {
  /** The settings that make a server use it. */
  env: Record<string, string>;
  /** Freezes the process, like a store that accepts connections and never answers. */
  pause(): void;
  resume(): void;
  stop(): Promise<void>;
}

async function insist(call: () => Promise<unknown>): Promise<unknown> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await call();
    } catch (error) {
      if (attempt === START_ATTEMPTS) throw error;
      await sleep(200);
    }
  }
}

async function createBucket(endpoint: string): Promise<void> {
  const client = new S3Client({
    endpoint,
    credentials: CREDENTIALS,
    region: 'eu-central-1',
    forcePathStyle: true,
    maxAttempts: 1,
  });
  await insist(() => client.send(new CreateBucketCommand({Bucket: BUCKET})));
  // It takes a first write, and may then hold the next for 15 s while it allocates volumes.
  const probe = {Bucket: BUCKET, Key: 'probe'};
  const write = () => client.send(new PutObjectCommand({...probe, Body: Buffer.alloc(4096)}));
  for (let count = 0; count < 3; count++) await insist(write);
  await client.send(new DeleteObjectCommand(probe));
  client.destroy();
}

/** A throwaway S3-compatible store on loopback. It needs SeaweedFS's `weed` on PATH. */
export async function startSeaweed(): Promise<Seaweed> {
  const folder = await mkdtemp(path.join(tmpdir(), 'seaweed-'));
  const credentials = [
    {accessKey: CREDENTIALS.accessKeyId, secretKey: CREDENTIALS.secretAccessKey},
  ];
  const identities = [{name: 'server', credentials, actions: ['Admin', 'Read', 'Write', 'List']}];
  await writeFile(path.join(folder, 's3.json'), JSON.stringify({identities}));
  const ports = await Promise.all(PORT_FLAGS.map(() => freePort()));
  const endpoint = `http://127.0.0.1:${ports[PORT_FLAGS.indexOf('s3.port')]}`;

  const flags = [
    ...[
      '-dir=.',
      '-ip=127.0.0.1',
      '-ip.bind=127.0.0.1',
      '-s3',
      '-s3.config=s3.json',
      '-s3.port.iceberg=0',
    ],
    ...[
      '-master.volumeSizeLimitMB=64',
      '-volume.max=20',
      '-volume.minFreeSpace=0',
      '-master.telemetry=false',
    ],
    ...PORT_FLAGS.map((flag, at) => `-${flag}=${ports[at]}`),
  ];
  const weed = spawn('weed', ['server', ...flags], {cwd: folder, stdio: 'ignore'});
  await once(weed, 'spawn');
  const exited = once(weed, 'exit');
  async function stop() {
    weed.kill('SIGKILL');
    await exited;
    // Its sockets are always in /tmp, named after its ports.
    const sockets = globSync(ports.map(port => `/tmp/seaweedfs-*-${port}.sock`));
    for (const file of [folder, ...sockets]) await rm(file, {recursive: true, force: true});
  }

  await createBucket(endpoint).catch(async (error: unknown) => {
    await stop();
    throw error;
  });
  return {
    env: {
      S3_ENDPOINT: endpoint,
      S3_BUCKET: BUCKET,
      S3_ACCESS_KEY_ID: CREDENTIALS.accessKeyId,
      S3_SECRET_ACCESS_KEY: CREDENTIALS.secretAccessKey,
    },
    pause: () => weed.kill('SIGSTOP'),
    resume: () => weed.kill('SIGCONT'),
    stop,
  };
}
