import type {ReactNode} from 'react';
import type {FieldProps} from '../Field';

export interface DateTimePickerProps extends FieldProps {
  /** Which part of the moment it changes, in the device's time zone. */
  mode: 'date' | 'time';
  value: Date;
  onChange: (value: Date) => void;
  minimum?: Date;
}

export type DateTimePickerView = (props: DateTimePickerProps) => ReactNode;
