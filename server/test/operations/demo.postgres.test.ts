import {expect, onTestFinished, test} from 'vitest';
import {startDemo} from '../../demo/demo.ts';
import {startSmtp} from '../stand-ins/smtp.ts';
import {scratchFolder} from '../support/command.ts';
import {createPostgresDatabase} from '../support/databases.ts';
import {apiOf, deliveredCodes, MODERATOR} from '../support/mainJob.ts';

test('two demos on one PostgreSQL take each other’s codes and tokens', async () => {
  const smtp = await startSmtp();
  onTestFinished(smtp.close);
  const env = {
    DATABASE_URL: await createPostgresDatabase(),
    SMTP_URL: smtp.url,
    PORT: '0',
    DEMO_MEMBERS: '0',
    MODERATOR_EMAILS: MODERATOR,
  };
  async function start() {
    const demo = await startDemo({...env, DATA_DIR: scratchFolder()}, {print() {}});
    onTestFinished(() => demo.stop());
    return demo.url;
  }
  const [one, other] = await Promise.all([start(), start()]);

  await apiOf(one)('POST', '/auth/code', {email: MODERATOR});
  const code = await deliveredCodes(smtp)(MODERATOR);
  const {accessToken} = await apiOf(other)('POST', '/auth/session', {email: MODERATOR, code});

  for (const url of [one, other])
    expect(await apiOf(url, accessToken)('GET', '/me')).toMatchObject({role: 'moderator'});
});
