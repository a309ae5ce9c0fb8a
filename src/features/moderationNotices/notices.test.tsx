import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {listNotices, markNoticesRead, type Notice} from '#contract/moderationNotices/endpoints';
import {serve} from '../../../test/support/api';
import {happen} from '../../../test/support/phone';
import {renderApp} from '../../../test/support/render';
import {refresh} from '../../services/http';

function noticeOf(id: string, read: boolean): Notice {
  const blank = {reason: null, note: null, afterReport: false, aboutUserId: null, appeal: null};
  return {...blank, id, read, kind: 'verified', createdAt: '2027-03-01T10:00:00.000Z'};
}

const serveNotices = (...items: Notice[]) => serve(listNotices, {items, nextCursor: null});

test('a notice that arrives while the list is open is marked as read too', async () => {
  const marks = serve(markNoticesRead, undefined);
  serveNotices(noticeOf('first', false));
  await renderApp({path: 'notices'});
  await screen.findByText('New');

  serveNotices(noticeOf('second', false), noticeOf('first', true));
  await happen(() => refresh('notices'));
  await waitFor(() => expect(marks.map(({body}) => body?.ids)).toEqual([['first'], ['second']]));
});

test('the badge goes out even if the list is left before the server has marked it', async () => {
  let answer = () => {};
  serve(
    markNoticesRead,
    () => new Promise<undefined>(resolve => (answer = () => resolve(undefined))),
  );
  serveNotices(noticeOf('first', false));
  await renderApp({path: 'notices'});
  await screen.findByText('New');
  await userEvent.press(screen.getByRole('button', {name: 'Back'}));
  await waitFor(() => expect(screen.queryByText('New', {includeHiddenElements: true})).toBeNull());

  serveNotices(noticeOf('first', true));
  await happen(answer);
  expect(await screen.findByRole('tab', {name: 'Me'})).toBeOnTheScreen();
});
