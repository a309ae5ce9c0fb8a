import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Alert, Platform} from 'react-native';
import {Footer} from '../../Footer';
import {Text} from '../../Text';
import {ConfirmDialog} from '../confirmDialog';
import {Overlay} from '../Overlay';
import {TapWatcher} from '.';

const SPOT = {pageX: 200, pageY: 700};
const ELSEWHERE = {pageX: 200, pageY: 300};
const watcher = () => screen.getByTestId('tap-watcher');
const tap = () => fireEvent(watcher(), 'touchEndCapture', {nativeEvent: SPOT});
const swallows = (nativeEvent: object) =>
  watcher().props.onStartShouldSetResponderCapture({nativeEvent});
const pass = (ms: number) => act(() => jest.advanceTimersByTime(ms));

beforeEach(() => void jest.useFakeTimers({now: Date.now() + 60_000}));
describe('a double tap', () => {
  // Inside the block, so that it runs before the shared clean-up, which waits for a frame.
  afterEach(() => void jest.useRealTimers());

  test('only the tapped spot is deaf, and only just after an overlay comes or goes', async () => {
    const app = (visible: boolean) => (
      <TapWatcher>
        <Overlay visible={visible} onRequestClose={jest.fn()} />
      </TapWatcher>
    );
    await render(app(false));
    for (const visible of [true, false]) {
      await tap();
      expect(swallows(SPOT)).toBe(false);
      await screen.rerender(app(visible));
      expect([swallows(SPOT), swallows(ELSEWHERE)]).toEqual([true, false]);
      await pass(500);
      expect(swallows(SPOT)).toBe(false);
    }
  });

  test('the button of the next step takes no second tap, but one that stays does', async () => {
    const app = (step: string) => (
      <TapWatcher>
        <Footer key={step}>
          <Text>{step}</Text>
        </Footer>
      </TapWatcher>
    );
    await render(app('Continue'));
    await pass(2_000);
    await tap();
    await screen.rerender(app('Continue'));
    expect(swallows(SPOT)).toBe(false);
    await screen.rerender(app('Send for review'));
    expect(swallows(SPOT)).toBe(true);
    await pass(500);
  });

  test('the phone’s own dialog takes no second tap, and lets none through as it goes', async () => {
    const alert = jest.spyOn(Alert, 'alert').mockClear();
    const onAnswer = jest.fn();
    await render(<TapWatcher>{null}</TapWatcher>);
    await tap();
    const question = {title: 'Boost?', confirmLabel: 'Boost now'};
    await screen.rerender(
      <TapWatcher>
        <ConfirmDialog question={question} onAnswer={onAnswer} />
      </TapWatcher>,
    );
    expect(alert).toHaveBeenCalledTimes(Platform.OS === 'android' ? 0 : 1);

    await pass(2_000);
    alert.mock.calls[0]![2]![1]!.onPress!();
    expect(onAnswer.mock.calls).toEqual([[true]]);
    expect(swallows(ELSEWHERE)).toBe(true);
    await pass(500);
    expect(swallows(ELSEWHERE)).toBe(false);
  });
});
