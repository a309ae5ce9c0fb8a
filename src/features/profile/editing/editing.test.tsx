import {screen, userEvent} from '@testing-library/react-native';
import {ActionSheetIOS, Alert} from 'react-native';
import {getMe} from '#contract/account/me';
import {updateProfile} from '#contract/profile/endpoints';
import type {OwnProfile} from '#contract/profile/views';
import {serve} from '../../../../test/support/api';
import {meOf, ownProfileOf, photo} from '../../../../test/support/fixtures';
import {renderApp} from '../../../../test/support/render';
import {EMPTY_DRAFT} from '../form/draft';
import {rebased} from '../form/rebase';

const press = async (name: string) => userEvent.press(await screen.findByRole('button', {name}));
const meWith = (facts: Partial<OwnProfile>) => meOf({profile: ownProfileOf(facts)});
const photoOf = (id: string, reviewStatus = 'approved' as OwnProfile['reviewStatus']) => ({
  ...photo,
  id,
  reviewStatus,
  rejectReason: null,
});

test('saving leaves alone what another device changed, even unheard of', async () => {
  await renderApp({path: 'profile/edit?part=tastes'});
  await userEvent.press(await screen.findByRole('checkbox', {name: 'Love'}));
  serve(getMe, meWith({values: ['family', 'honesty', 'kindness', 'fidelity'], bio: 'Elsewhere'}));
  const saves = serve(updateProfile, ownProfileOf());

  await press('Save');

  await screen.findByText('Saved.');
  expect(saves.map(({body}) => body)).toEqual([
    {values: ['family', 'honesty', 'kindness', 'love', 'fidelity']},
  ]);
});

test('photos moved here, and added or removed elsewhere, all hold', () => {
  const draft = (ids: string) => ({...EMPTY_DRAFT, photos: [...ids].map(id => photoOf(id))});
  expect(rebased(draft('abcd'), draft('cabx'), draft('acdy'))).toEqual(draft('caxy'));
  expect(rebased(draft('ab'), draft('ab'), draft('ba'))).toEqual(draft('ba'));
});

test("a rejected member reads the moderator's note in the form, and nothing is under review", async () => {
  const me = meWith({
    reviewStatus: 'rejected',
    rejectReason: 'no_clear_face',
    rejectNote: 'Make your second photo the main one',
    approved: null,
    photos: [photoOf('a', 'pending_review')],
    hideAge: true,
  });
  await renderApp({me, path: 'profile/edit'});

  expect(await screen.findByText(/wrote: Make your second photo the main one/)).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {name: 'Photo 1, Main, Not shown to others'}),
  ).toBeOnTheScreen();
  expect(screen.getByText(/Others see neither this date nor your age/)).toBeOnTheScreen();
});

test('a member with no approved photo left is told that others see none', async () => {
  const me = meWith({reviewStatus: 'pending_review', photos: [photoOf('a', 'pending_review')]});
  await renderApp({me, path: 'profile'});
  expect(await screen.findByText(/but no photo until a new one is approved/)).toBeOnTheScreen();
});

test('a save says that the badge went, and claims no review that it did not ask for', async () => {
  const waiting = {reviewStatus: 'pending_review', bio: 'Waiting'} as const;
  await renderApp({me: meWith({...waiting, verified: true}), path: 'profile/edit?part=photos'});
  serve(updateProfile, ownProfileOf(waiting));
  await press('Save');
  expect(await screen.findByText(/^Saved\. Your Verified badge went/)).toBeOnTheScreen();
});

test('before saving, the form says what removing the last approved photo would cost', async () => {
  const vouched = {...photoOf('a'), vouchedFor: true};
  const profile = ownProfileOf({verified: true, photos: [vouched, photoOf('b', 'rejected')]});
  const me = meOf({profile});
  await renderApp({me, path: 'profile/edit?part=photos'});
  jest
    .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
    .mockImplementation(({options}, choose) => choose(options.indexOf('Remove')));
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons) =>
      buttons?.find(({text}) => text === 'Remove')?.onPress?.(),
    );
  await screen.findByRole('button', {name: 'Photo 1, Main'});
  expect(screen.queryByText(/If you save/)).toBeNull();

  await press('Photo 1, Main');

  expect(await screen.findByText(/others will see your profile without a photo/)).toBeOnTheScreen();
  expect(screen.getByText(/you lose the Verified badge/)).toBeOnTheScreen();
});
