import {expect, test} from 'vitest';
import {requestCode, signIn} from '#contract/auth/endpoints';
import {mailedCode} from '../support/codes.ts';
import {startWorld} from '../support/world.ts';

test('a code that is sent many times at once signs in once', async () => {
  const world = await startWorld();
  const email = 'ola@example.test';
  await world.stranger.call(requestCode, {body: {email}});
  const code = await mailedCode(world, email);

  const answers = await Promise.all(
    Array.from({length: 10}, () => world.stranger.send(signIn, {body: {email, code}})),
  );
  expect(answers.filter(answer => answer.statusCode === 200)).toHaveLength(1);
  expect(await world.db.selectFrom('sessions').select('id').execute()).toHaveLength(1);
});
