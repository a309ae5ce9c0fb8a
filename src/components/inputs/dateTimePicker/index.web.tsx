import {useState, type CSSProperties} from 'react';
import {StyleSheet} from 'react-native';
import {MINUTE_MS} from '#contract/common/calendar';
import {space} from '../../theme';
import {Field, useBoxStyles} from '../Field';
import type {DateTimePickerView} from './types';

function localParts(moment: Date) {
  const local = new Date(moment.getTime() - moment.getTimezoneOffset() * MINUTE_MS).toISOString();
  return {date: local.slice(0, 10), time: local.slice(11, 16)};
}

export const DateTimePicker: DateTimePickerView = ({mode, value, onChange, minimum, ...field}) => {
  const box = useBoxStyles();
  const look = StyleSheet.flatten([box.box, !!field.error && box.invalid]) as CSSProperties;
  // A half-typed date is no date yet, and must not be overwritten by the last whole one.
  const [typed, setTyped] = useState<string>();

  function type(text: string) {
    setTyped(text);
    const parts = {...localParts(value), [mode]: text};
    const moment = new Date(`${parts.date}T${parts.time}`);
    if (!Number.isNaN(moment.getTime())) onChange(moment);
  }

  return (
    <Field {...field}>
      <input
        type={mode}
        aria-label={field.label}
        aria-invalid={!!field.error}
        value={typed ?? localParts(value)[mode]}
        min={mode === 'date' && minimum ? localParts(minimum).date : undefined}
        max={mode === 'date' ? '9999-12-31' : undefined}
        onChange={event => type(event.target.value)}
        onBlur={() => setTyped(undefined)}
        style={{
          ...look,
          width: '100%',
          padding: space.md,
          borderStyle: 'solid',
          boxSizing: 'border-box',
        }}
      />
    </Field>
  );
};
