import {act, fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';
import {commonErrors} from '#contract/common/errors';
import {countSearch, discover, search} from '#contract/discovery/endpoints';
import {NO_RESPONSE, refuse, serve} from '../../../../test/support/api';
import {restoreClock} from '../../../../test/support/clock';
import {cardOf} from '../../../../test/support/fixtures';
import {renderApp} from '../../../../test/support/render';
import {say} from '../../../services/i18n';

const pageWith = (displayName: string, nextCursor: string | null = null) => ({
  items: [cardOf({displayName})],
  nextCursor,
  empty: null,
});

const hostWith = (prop: string) => screen.container.queryAll(({props}) => prop in props).at(-1)!;

function pullToRefresh() {
  const control = hostWith('refreshControl').props.refreshControl as {
    props: {onRefresh: () => void};
  };
  return act(() => control.props.onRefresh());
}

test('Discover starts again after a lapsed cursor, refreshes when pulled, and stays when offline', async () => {
  let lapsed = false;
  serve(discover, ({query}) => {
    if (!query?.cursor) return lapsed ? pageWith('Marek') : pageWith('Jan', 'old');
    lapsed = true;
    return refuse(commonErrors.invalid_cursor);
  });
  await renderApp();
  await screen.findByText(/^Marek/);
  expect(screen.queryByText(say(commonErrors.invalid_cursor))).toBeNull();

  serve(discover, pageWith('Piotr'));
  await pullToRefresh();
  await screen.findByText(/^Piotr/);

  serve(discover, NO_RESPONSE);
  await pullToRefresh();
  await screen.findByText('Offline');
  expect(screen.getByText(/^Piotr/)).toBeOnTheScreen();
});

test("Search's native slider sets the distance, and quick changes make one request", async () => {
  serve(search, {items: [], nextCursor: null});
  const counts = serve(countSearch, {count: 3, widen: null});
  await renderApp({path: 'search'});
  await userEvent.press(await screen.findByRole('button', {name: 'Filters'}));
  await userEvent.press(screen.getByRole('radio', {name: 'A town'}));
  await waitFor(() => expect(counts).toHaveLength(2));

  jest.useFakeTimers();
  for (const km of [60, 70, 80]) await fireEvent(hostWith('maximumValue'), 'valueChange', km);
  await act(() => jest.advanceTimersByTimeAsync(1_000));
  await restoreClock();

  expect(counts.slice(2).map(({body}) => body)).toEqual([{cityId: '3094802', distanceKm: 80}]);
});
