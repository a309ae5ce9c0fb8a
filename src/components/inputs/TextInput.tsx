import {useRef, type ReactNode, type Ref} from 'react';
import {
  TextInput as NativeInput,
  StyleSheet,
  View,
  type TextInputInstance,
  type TextInputProps as NativeInputProps,
  type ViewInstance,
} from 'react-native';
import {textLength} from '#contract/common/text';
import {Icon, type Glyph} from '../Icon';
import {useScrolling} from '../ScrollArea';
import {useColors} from '../theme';
import {Field, useBoxStyles, type FieldProps} from './Field';

export interface TextInputProps extends FieldProps, Omit<NativeInputProps, 'onChange'> {
  value: string;
  onChange: (text: string) => void;
  icon?: Glyph;
  /** Shows a counter. Longer text is refused by the form's rule and is never cut off. */
  limit?: number;
  ref?: Ref<TextInputInstance>;
}

export function TextInput(props: TextInputProps): ReactNode {
  const {label, hideLabel, aside, hint, error, onChange, icon, limit, style, ...input} = props;
  const box = useBoxStyles();
  const colors = useColors();
  const frame = useRef<ViewInstance>(null);
  const {keepInSight} = useScrolling();
  const counter = limit ? `${textLength(input.value)} / ${limit}` : undefined;
  return (
    <Field {...{label, hideLabel, hint, error}} aside={aside ?? counter}>
      <View ref={frame} collapsable={false}>
        <NativeInput
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          onChangeText={onChange}
          {...input}
          onFocus={event => {
            keepInSight(frame.current);
            input.onFocus?.(event);
          }}
          onBlur={event => {
            keepInSight(null);
            input.onBlur?.(event);
          }}
          style={[
            box.box,
            !!error && box.invalid,
            icon && styles.withIcon,
            input.multiline && styles.multiline,
            style,
          ]}
        />
        {icon && (
          <View style={box.adornment}>
            <Icon icon={icon} size={20} color="muted" />
          </View>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  withIcon: {paddingLeft: 46},
  multiline: {minHeight: 120, textAlignVertical: 'top'},
});
