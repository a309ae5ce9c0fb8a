import {screen} from '@testing-library/react-native';
import {HOUR_MS} from '#contract/common/calendar';
import {meOf, ownProfileOf} from '../../../../test/support/fixtures';
import {renderApp} from '../../../../test/support/render';

test.each([
  [{}, 0],
  [{paused: true}, 1],
  [{incognito: true}, 1],
])('a running boost says whether it reaches anybody, with %j', async (privacy, warnings) => {
  const boostedUntil = new Date(Date.now() + HOUR_MS).toISOString();
  await renderApp({path: 'premium', me: meOf({profile: ownProfileOf({...privacy, boostedUntil})})});

  await screen.findByText('Your profile is boosted');
  expect(screen.queryAllByText(/reaches nobody new/)).toHaveLength(warnings);
});
