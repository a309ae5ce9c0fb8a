import SystemPicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {Keyboard, Platform} from 'react-native';
import {useFormats, useLanguage} from '../../../hooks';
import {Text} from '../../Text';
import {useColors} from '../../theme';
import {Touchable} from '../../Touchable';
import {Field, useBoxStyles} from '../Field';
import type {DateTimePickerView} from './types';

export const DateTimePicker: DateTimePickerView = ({mode, value, onChange, minimum, ...field}) => {
  const box = useBoxStyles();
  const colors = useColors();
  const formats = useFormats();
  const language = useLanguage();
  const [open, setOpen] = useState(false);
  const shown = mode === 'date' ? formats.day(value) : formats.time(value);
  // Android's picker is a dialog that closes itself; on iOS it unfolds under the field.
  const isDialog = Platform.OS === 'android';
  const inline = mode === 'date' ? 'inline' : 'spinner';

  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${shown}`}
        aria-expanded={open}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(!open);
        }}
        style={[box.box, !!field.error && box.invalid, {justifyContent: 'center'}]}
      >
        <Text>{shown}</Text>
      </Touchable>
      {open && (
        <SystemPicker
          testID={`${mode}-picker`}
          mode={mode}
          value={value}
          minimumDate={mode === 'date' ? minimum : undefined}
          display={isDialog ? 'default' : inline}
          locale={language}
          is24Hour
          accentColor={colors.accent}
          onDismiss={() => setOpen(false)}
          onValueChange={(_, picked) => {
            if (isDialog) setOpen(false);
            onChange(picked);
          }}
        />
      )}
    </Field>
  );
};
