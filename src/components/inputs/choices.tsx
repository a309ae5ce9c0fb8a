import type {ReactNode} from 'react';
import {Chip} from '../Chip';
import {Row} from '../layout';
import {Field, type FieldProps} from './Field';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChipGroupProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: readonly Value[];
  onChange: (value: Value[]) => void;
  /** With this many chosen, the rest are disabled. */
  max?: number;
}

/** Any number of the options. */
export function ChipGroup<Value extends string | number>(props: ChipGroupProps<Value>): ReactNode {
  const {options, value: chosen, onChange, max = Infinity, ...field} = props;
  return (
    <Field {...field}>
      <Row wrap role="group" aria-label={field.label}>
        {options.map(({value, label}) => {
          const selected = chosen.includes(value);
          return (
            <Chip
              key={value}
              label={label}
              selected={selected}
              disabled={!selected && chosen.length >= max}
              onPress={() =>
                onChange(selected ? chosen.filter(v => v !== value) : [...chosen, value])
              }
            />
          );
        })}
      </Row>
    </Field>
  );
}

export interface RadioGroupProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** One of a few options, as chips. */
export function RadioGroup<Value extends string | number | null>(
  props: RadioGroupProps<Value>,
): ReactNode {
  const {options, value: chosen, onChange, ...field} = props;
  return (
    <Field {...field}>
      <Row wrap role="radiogroup" aria-label={field.label}>
        {options.map(({value, label}) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            selected={value === chosen}
            onPress={() => onChange(value)}
          />
        ))}
      </Row>
    </Field>
  );
}
