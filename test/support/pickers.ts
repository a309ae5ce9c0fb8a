import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {happen} from './phone';

type Mode = 'date' | 'time';

/** The native module behind one of Android's dialogs. */
export function androidDialog(mode: Mode): {open: jest.Mock; dismiss: jest.Mock} {
  const name = mode === 'date' ? 'DatePicker' : 'TimePicker';
  return jest.requireMock(`@react-native-community/datetimepicker/src/specs/NativeModule${name}`);
}

/** Opens a field's picker, and gives a way to answer as the system would: null backs out. */
export async function openPicker(mode: Mode, field: RegExp) {
  const button = await screen.findByRole('button', {name: field});
  let close: (result: object) => void;
  if (Platform.OS === 'android') {
    androidDialog(mode).open.mockReturnValueOnce(new Promise(resolve => (close = resolve)));
  }
  await userEvent.press(button);

  return async (picked: Date | null) => {
    const result = {timestamp: picked?.getTime(), utcOffset: 0};
    if (Platform.OS === 'android') {
      await happen(() =>
        close({...result, action: picked ? `${mode}SetAction` : 'dismissedAction'}),
      );
    } else if (picked) {
      await fireEvent(screen.getByTestId(`${mode}-picker`), 'change', {nativeEvent: result});
    } else {
      await userEvent.press(button);
    }
  };
}
