import NativeSlider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {useTexts} from '../../hooks';
import {IconButton} from '../Button';
import {Row} from '../layout';
import {TOUCH_TARGET, useColors} from '../theme';
import {Field, type FieldProps} from './Field';

export interface SliderProps extends FieldProps {
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  /** The value in words, such as "50 km". */
  describe?: (value: number) => string;
}

/** Its two buttons do all that dragging does. */
export function Slider(props: SliderProps): ReactNode {
  const {value, onChange, min, max, step = 1, describe = String, ...field} = props;
  const t = useTexts('common');
  const colors = useColors();
  const {label} = field;
  return (
    <Field aside={describe(value)} {...field}>
      <Row gap="md">
        <IconButton
          icon={Minus}
          variant="raised"
          label={t('decrease', {label})}
          disabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <NativeSlider
          aria-label={label}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          aria-valuetext={describe(value)}
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          onValueChange={next => next !== value && onChange(next)}
          tapToSeek
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.divider}
          thumbTintColor={colors.accent}
          style={{flex: 1, height: TOUCH_TARGET}}
        />
        <IconButton
          icon={Plus}
          variant="raised"
          label={t('increase', {label})}
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </Row>
    </Field>
  );
}
