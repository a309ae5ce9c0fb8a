import {expect, test} from 'vitest';
import {getMe} from '#contract/account/me';
import {submitProfile, updateProfile} from '#contract/profile/endpoints';
import {submissionOf} from '../support/people.ts';
import {startWorld} from '../support/world.ts';

test('simultaneous submissions make one profile, and simultaneous edits all count', async () => {
  const world = await startWorld();
  const ola = await world.account();
  const body = submissionOf('Ola', {photoIds: [await world.photoRow(ola.id)]});
  const answers = await Promise.all(Array.from({length: 8}, () => ola.send(submitProfile, {body})));
  expect(answers.map(({statusCode}) => statusCode).sort()).toEqual([
    200,
    ...Array<number>(7).fill(409),
  ]);

  const edits = [
    {bio: 'Hello'},
    {smoking: 'never'},
    {relocation: 'nearby'},
    {hideAge: true},
  ] as const;
  await Promise.all(edits.map(edit => ola.call(updateProfile, {body: edit})));
  expect((await ola.call(getMe)).profile).toMatchObject(Object.assign({}, ...edits) as object);
  expect(await world.db.selectFrom('profileRevisions').select('id').execute()).toHaveLength(1);
});
