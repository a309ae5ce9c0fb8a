import SystemPicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useState} from 'react';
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
  const isDialog = Platform.OS === 'android';
  const picker = {
    mode,
    value,
    minimumDate: mode === 'date' ? minimum : undefined,
    onValueChange: (_: unknown, picked: Date) => onChange(picked),
  };

  useEffect(() => {
    if (!isDialog) return;
    // It rejects when the activity, and so the dialog, is gone already.
    return () => void DateTimePickerAndroid.dismiss(mode).catch(() => {});
  }, [isDialog, mode]);

  function show() {
    Keyboard.dismiss();
    // As a component, Android's dialog would jump back to `value` at every render.
    if (isDialog) DateTimePickerAndroid.open({...picker, is24Hour: true});
    else setOpen(!open);
  }

  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${shown}`}
        aria-expanded={isDialog ? undefined : open}
        onPress={show}
        style={[box.box, !!field.error && box.invalid, {justifyContent: 'center'}]}
      >
        <Text>{shown}</Text>
      </Touchable>
      {open && (
        <SystemPicker
          testID={`${mode}-picker`}
          {...picker}
          display={mode === 'date' ? 'inline' : 'spinner'}
          locale={language}
          accentColor={colors.accent}
        />
      )}
    </Field>
  );
};
