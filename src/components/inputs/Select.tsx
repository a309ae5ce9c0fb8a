import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {ReactNode} from 'react';
import {Platform, View} from 'react-native';
import PickerSelect from 'react-native-picker-select';
import {useTexts} from '../../hooks';
import {Icon} from '../Icon';
import {useColors, useIsDark} from '../theme';
import type {Option} from './choices';
import {Field, useBoxStyles, type FieldProps} from './Field';

export interface SelectProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
  /** Names the choice of nothing, such as "Prefer not to say". */
  placeholder?: string;
}

const NOTHING = '';

/** One of many options, in the system's picker. */
export function Select<Value extends string | number>(props: SelectProps<Value>): ReactNode {
  const t = useTexts('common');
  const {options, value, onChange, placeholder = t('choose'), ...field} = props;
  const box = useBoxStyles();
  const colors = useColors();
  const input = {...box.box, ...(field.error ? box.invalid : {}), paddingRight: 44};
  const spoken = {
    accessibilityRole: 'combobox' as const,
    accessibilityLabel: field.label,
    accessibilityValue: {
      text: options.find(option => option.value === value)?.label ?? placeholder,
    },
  };

  // A browser reports every value as a string.
  function choose(picked: unknown) {
    const next = options.find(option => String(option.value) === String(picked))?.value ?? null;
    if (next !== value) onChange(next);
  }

  return (
    <Field {...field}>
      <View>
        <PickerSelect
          items={[...options]}
          value={value ?? NOTHING}
          onValueChange={choose}
          placeholder={{label: placeholder, value: NOTHING}}
          doneText={t('done')}
          darkTheme={useIsDark()}
          useNativeAndroidPickerStyle={false}
          pickerProps={{accessibilityLabel: field.label}}
          // On Android only the system's own control opens the list, so nothing may stand over it.
          fixAndroidTouchableBug
          touchableWrapperProps={Platform.OS === 'ios' ? spoken : undefined}
          style={{
            inputIOS: input,
            inputAndroid: input,
            inputWeb: {...input, appearance: 'none', width: '100%'} as typeof input,
            // The read-only input inside would otherwise swallow the tap on iOS.
            inputIOSContainer: {pointerEvents: 'none'},
            placeholder: {color: colors.muted},
          }}
        />
        <View style={[box.adornment, {right: 0}]}>
          <Icon icon={ChevronDown} size={18} color="muted" />
        </View>
      </View>
    </Field>
  );
}
