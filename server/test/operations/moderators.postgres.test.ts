import {expect, onTestFinished, test} from 'vitest';
import {startSmtp} from '../stand-ins/smtp.ts';
import {FROM_SOURCE, productionEnv, startCommand} from '../support/command.ts';
import {createPostgresDatabase} from '../support/databases.ts';

test('a server says at start when nobody can moderate, and only then', async () => {
  const smtp = await startSmtp();
  onTestFinished(smtp.close);
  async function startsWith(MODERATOR_EMAILS: string) {
    const env = await productionEnv(await createPostgresDatabase(), smtp.url);
    const server = startCommand([...FROM_SOURCE, 'serve'], {...env, MODERATOR_EMAILS});
    await server.printed(/(listening)/i);
    return server.output();
  }

  const [without, withOne] = await Promise.all([startsWith(''), startsWith('ola@example.test')]);
  expect(without).toMatch(/Nobody can moderate.*MODERATOR_EMAILS/);
  expect(withOne).not.toContain('Nobody can moderate');
});
