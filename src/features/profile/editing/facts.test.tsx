import {screen, userEvent} from '@testing-library/react-native';
import {updateProfile} from '#contract/profile/endpoints';
import {serve} from '../../../../test/support/api';
import {meOf, ownProfileOf, photo} from '../../../../test/support/fixtures';
import {renderApp} from '../../../../test/support/render';

const press = async (name: string) => userEvent.press(await screen.findByRole('button', {name}));
const write = async (label: string, text: string) =>
  userEvent.paste(await screen.findByLabelText(label), text);

test('an impossible height and an overlong caption are named, and the rest is kept', async () => {
  await renderApp({path: 'profile/edit'});
  const saves = serve(updateProfile, ownProfileOf());
  await write('Occupation', ' Vet ');
  await write('Height in centimetres', '1.68');
  await write('Caption 1', 'a'.repeat(101));

  await press('Save');
  expect(await screen.findByText(/whole centimetres, from 100 to 250/)).toBeOnTheScreen();
  expect(screen.getByText(/100 characters/)).toBeOnTheScreen();
  expect(saves).toEqual([]);

  await write('Height in centimetres', '168 cm');
  await write('Caption 1', 'At home');
  await press('Save');
  await screen.findByText('Saved.');
  expect(saves.map(({body}) => body)).toEqual([
    {occupation: 'Vet', heightCm: 168, captions: [{photoId: photo.id, text: 'At home'}]},
  ]);
});

test('My profile suggests the first step not yet taken, and "Not now" brings no other', async () => {
  const profile = ownProfileOf({prompts: [{prompt: 'home_means', answer: 'A full table'}]});
  await renderApp({me: meOf({profile}), path: 'profile'});
  await screen.findByRole('button', {name: 'Add a photo'});
  expect(screen.queryByText('Finish one sentence')).toBeNull();

  await press('Not now');
  expect(screen.queryByRole('button', {name: 'Not now'})).toBeNull();
});
