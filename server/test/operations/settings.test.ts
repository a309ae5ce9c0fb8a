import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {expect, test} from 'vitest';
import {FROM_SOURCE, scratchFolder, startCommand} from '../support/command.ts';

async function complaints(command: string, env: Record<string, string>) {
  const refused = startCommand([...FROM_SOURCE, command], env);
  expect(await refused.exited).toBe(1);
  return refused.output().split('The server cannot start.\n')[1].trim().split('\n');
}

test('production names every setting that is missing, wrong or weak, all at once', async () => {
  expect(
    await complaints('serve', {
      SECRET: 'secret',
      SMTP_URL: 'mail.example.test:587',
      PUBLIC_URL: 'http://dating.example',
      MODERATOR_EMAILS: 'ola@example.test; Jan@example.test ewa',
      TRUSTED_PROXIES: '10.0.0.0/8, ::1, nginx',
      TENCENT_SECRET_KEY: 'key',
      S3_BUCKET: 'photos',
    }),
  ).toEqual([
    'MODERATOR_EMAILS: "ewa" is not an e-mail address',
    expect.stringContaining('TRUSTED_PROXIES: "nginx" is not an IP address'),
    'DATABASE_URL: is required',
    'SMTP_URL: must be a URL such as smtps://user:password@host',
    'PUBLIC_URL: must be https, except on loopback',
    expect.stringContaining('SECRET: is weak'),
    'TENCENT_SDK_APP_ID: is required',
    'TENCENT_WEBHOOK_TOKEN: is required',
    'S3_ACCESS_KEY_ID: is required',
    'S3_SECRET_ACCESS_KEY: is required',
  ]);
});

test('an https address needs its proxy named, or the word that there is none', async () => {
  const aboutProxies = async (env: Record<string, string>) =>
    (await complaints('serve', {PUBLIC_URL: 'https://dating.example', ...env})).filter(line =>
      line.startsWith('TRUSTED_PROXIES'),
    );
  expect(await Promise.all([aboutProxies({}), aboutProxies({TRUSTED_PROXIES: 'none'})])).toEqual([
    [expect.stringContaining('is required with an https PUBLIC_URL')],
    [],
  ]);
});

test('a server that could not store photos says so at start, not at the first upload', async () => {
  const folder = scratchFolder();
  const media = path.join(folder, 'media');
  writeFileSync(media, 'A file in the folder’s place');

  expect(await complaints('demo', {DATA_DIR: folder, PORT: '0', DEMO_MEMBERS: '0'})).toEqual([
    `DATA_DIR: photos cannot be written to ${media}`,
  ]);
});
