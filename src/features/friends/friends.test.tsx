import {screen, userEvent} from '@testing-library/react-native';
import {acceptFriendship, declineFriendship, listFriends} from '#contract/friends/endpoints';
import {serve} from '../../../test/support/api';
import {JAN_ID} from '../../../test/support/fixtures';
import {happen} from '../../../test/support/phone';
import {renderApp} from '../../../test/support/render';
import {refresh} from '../../services/http';

const request = {
  member: {userId: JAN_ID, state: 'visible', displayName: 'Jan', gender: 'man', photo: null},
  since: '2027-03-01T10:00:00.000Z',
} as const;

test('a request takes one answer, and leaves the list without waiting for it to reload', async () => {
  let answer = () => {};
  serve(listFriends, ({query}) => ({
    items: query?.list === 'received' ? [request] : [],
    nextCursor: null,
  }));
  serve(
    acceptFriendship,
    () => new Promise(resolve => (answer = () => resolve({state: 'friends'}))),
  );
  const declines = serve(declineFriendship, undefined);
  await renderApp({path: 'friends'});

  await userEvent.press(await screen.findByRole('button', {name: 'Accept: Jan'}));
  expect(screen.getByRole('button', {name: 'Accept: Jan'})).toBeBusy();
  await userEvent.press(screen.getByRole('button', {name: 'Decline: Jan'}));
  expect(declines).toEqual([]);

  serve(listFriends, () => new Promise(() => {}));
  await happen(answer);
  expect(screen.queryByRole('button', {name: 'Accept: Jan'})).toBeNull();
});

test('a request that arrives leaves the open list where it is', async () => {
  let received: (typeof request)[] = [];
  const ewa = {...request, member: {...request.member, displayName: 'Ewa'}};
  serve(listFriends, ({query}) => ({
    items: query?.list === 'received' ? received : [ewa],
    nextCursor: null,
  }));
  await renderApp({path: 'friends'});
  await screen.findByText('Ewa');

  received = [request];
  await happen(() => refresh('friends'));

  expect(await screen.findByRole('tab', {name: /1/})).not.toBeSelected();
  expect(screen.getByText('Ewa')).toBeOnTheScreen();
});
