import {render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {androidDialog, openPicker} from '../../../../test/support/pickers';
import {DateTimePicker} from '.';

const EVENING = new Date('2027-03-06T18:00:00Z');
const PICKED = new Date('2027-03-08T19:30:00Z');

describe.each(['date', 'time'] as const)('the %s picker', mode => {
  const changed = jest.fn();
  // As on a page, whose clock and callbacks are new at every render.
  const field = (now: number) => (
    <DateTimePicker
      mode={mode}
      label="When"
      value={EVENING}
      minimum={new Date(now)}
      onChange={value => changed(value)}
    />
  );
  const onAndroid = <Value,>(values: Value[]) => (Platform.OS === 'android' ? values : []);
  beforeEach(() => jest.clearAllMocks());

  test('stays as the member left it while the page renders again', async () => {
    await render(field(0));
    const answer = await openPicker(mode, /^When/);
    await screen.rerender(field(20_000));
    expect(androidDialog(mode).open.mock.calls).toMatchObject(
      onAndroid([[{value: EVENING.getTime()}]]),
    );
    expect(androidDialog(mode).dismiss).not.toHaveBeenCalled();

    await answer(PICKED);
    expect(changed.mock.calls).toEqual([[PICKED]]);
  });

  test('changes nothing when backed out of, and closes with its page', async () => {
    await render(field(0));
    const answer = await openPicker(mode, /^When/);
    await answer(null);
    expect(changed).not.toHaveBeenCalled();
    expect(screen.queryByTestId(`${mode}-picker`)).toBeNull();

    await openPicker(mode, /^When/);
    await screen.unmount();
    expect(androidDialog(mode).dismiss.mock.calls).toEqual(onAndroid([[]]));
  });
});
