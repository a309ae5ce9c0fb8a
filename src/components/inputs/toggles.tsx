import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {DISABLED_OPACITY, makeStyles, radius, space, TOUCH_TARGET} from '../theme';
import {Touchable} from '../Touchable';
import {FieldError} from './Field';

export interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

function Caption({label, hint}: Pick<ToggleProps, 'label' | 'hint'>) {
  return (
    <View style={{flex: 1}}>
      <Text>{label}</Text>
      {!!hint && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

export function Checkbox(props: ToggleProps & {error?: string}): ReactNode {
  const {value, onChange, disabled, error} = props;
  const styles = useStyles();
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-checked={value}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={[styles.row, !!props.hint && styles.fromTop]}
      >
        <View style={[styles.box, !!error && styles.invalid, value && styles.on]}>
          {value && <Icon icon={Check} size={18} color="onAccent" />}
        </View>
        <Caption {...props} />
      </Touchable>
      <FieldError message={error} />
    </View>
  );
}

/** The whole row is the switch. It is padded for a `RowGroup` unless `flush`. */
export function SwitchRow(props: ToggleProps & {flush?: boolean}): ReactNode {
  const {value, onChange, disabled, flush} = props;
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, styles.readable, !flush && styles.padded]}
    >
      <Caption {...props} />
      <View
        style={[
          styles.track,
          value && styles.on,
          value && styles.trackOn,
          disabled && styles.dimmed,
        ]}
      >
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(colors => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: TOUCH_TARGET},
  // A switch that is disabled offline still has to say what it does.
  readable: {opacity: 1},
  dimmed: {opacity: DISABLED_OPACITY},
  fromTop: {alignItems: 'flex-start'},
  padded: {minHeight: 56, paddingHorizontal: space.lg, paddingVertical: space.md},
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  invalid: {borderColor: colors.danger},
  track: {
    width: 50,
    height: 30,
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.fieldBorder,
  },
  on: {backgroundColor: colors.accent, borderColor: colors.accent},
  trackOn: {alignItems: 'flex-end'},
  thumb: {
    width: 18,
    height: 18,
    margin: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.fieldBorder,
  },
  thumbOn: {width: 22, height: 22, margin: 3, backgroundColor: colors.onAccent},
}));
