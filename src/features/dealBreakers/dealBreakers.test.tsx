import {screen, userEvent} from '@testing-library/react-native';
import {getDealBreakers} from '#contract/dealBreakers/endpoints';
import {serve} from '../../../test/support/api';
import {happen} from '../../../test/support/phone';
import {renderApp} from '../../../test/support/render';
import {endSession} from '../../services/session';

const smoking = () => screen.findByRole('switch', {name: /Smoking/});

test('unsaved deal-breakers outlive an expired session', async () => {
  serve(getDealBreakers, {});
  await renderApp({path: 'deal-breakers'});
  await userEvent.press(await smoking());
  expect(await smoking()).toBeChecked();
  await happen(() => endSession('expired'));
  await screen.unmount();

  await renderApp({path: 'deal-breakers'});
  expect(await smoking()).toBeChecked();
});
