import {act, screen, userEvent, waitFor} from '@testing-library/react-native';
import {Alert} from 'react-native';
import {listFavourites} from '#contract/favourites/endpoints';
import {likeMember, passMember, undoPass} from '#contract/likes/endpoints';
import {likeErrors} from '#contract/likes/errors';
import {getMatch, listMatches, markMatchSeen, type Match} from '#contract/matches/endpoints';
import type {Choice} from '#contract/members/views';
import {refuse, serve} from '../../../test/support/api';
import {cardOf, JAN_ID, meOf, ownProfileOf} from '../../../test/support/fixtures';
import {renderApp} from '../../../test/support/render';

const pageOf = <Item,>(...items: Item[]) => ({items, nextCursor: null});
const press = async (name: string) =>
  userEvent.press((await screen.findAllByRole('button', {name})).at(-1)!);

const match: Match = {
  ...cardOf({choice: 'matched'}),
  matchedAt: '2027-03-01T10:00:00.000Z',
  about: null,
  sharedInterests: ['mountains'],
  canWrite: {you: true, they: true},
  isNew: true,
  isUnseen: true,
};

test('a pass marks the card, and its toast undoes it', async () => {
  let choice: Choice | null = null;
  serve(listFavourites, () => pageOf(cardOf({choice})));
  serve(passMember, () => void (choice = 'passed'));
  serve(undoPass, () => void (choice = null));
  await renderApp({path: 'favourites'});
  await press('Not for me');
  expect(await screen.findByText('Not for you')).toBeOnTheScreen();
  await press('Undo');
  expect(await screen.findByText('Undone.')).toBeOnTheScreen();
  expect(await screen.findByRole('button', {name: 'Like'})).toBeOnTheScreen();
});

test('an incognito member is asked before a like leaves, and a refusal is shown', async () => {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  serve(listFavourites, pageOf(cardOf()));
  const likes = serve(likeMember, refuse(likeErrors.like_limit));
  await renderApp({me: meOf({profile: ownProfileOf({incognito: true})}), path: 'favourites'});
  await press('Like');
  await waitFor(() => expect(alert).toHaveBeenCalled());
  const [title, , buttons] = alert.mock.lastCall!;
  expect([title, likes]).toEqual(['A like reveals you', []]);
  await act(() => buttons!.find(({text}) => text === 'Like and be seen')!.onPress!());
  expect(await screen.findByText(/^You can like 10 people/)).toBeOnTheScreen();
});

test('a match is celebrated once', async () => {
  serve(listFavourites, pageOf(match));
  serve(listMatches, pageOf(match));
  const seen = serve(markMatchSeen, undefined);
  await renderApp({path: 'favourites'});
  await screen.findByText('You and Jan like each other');
  await press('Close');
  expect(screen.queryByText('You and Jan like each other')).toBeNull();
  expect(seen).toHaveLength(1);
});

test.each([
  [{you: false, they: false}, /neither of you has it/, 'See Premium'],
  [{you: false, they: true}, /Jan has it and can write first/, 'See Premium'],
  [{you: true, they: false}, /can read your message but not answer/, 'Begin with this'],
])('a match says who cannot write: %j', async (canWrite, note, action) => {
  serve(getMatch, {match: {...match, canWrite}});
  await renderApp({path: `matches/${JAN_ID}`});
  expect(await screen.findByText(note)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: action})).toBeOnTheScreen();
});
