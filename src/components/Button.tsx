import type {ReactNode} from 'react';
import {ActivityIndicator, type ViewProps} from 'react-native';
import {Icon, type Glyph} from './Icon';
import {Text} from './Text';
import {makeStyles, radius, space, TOUCH_TARGET, useColors, type ColorName} from './theme';
import {Touchable} from './Touchable';

const INK = {
  primary: 'onAccent',
  secondary: 'accent',
  quiet: 'accent',
  danger: 'danger',
} as const satisfies Record<string, ColorName>;

interface ButtonProps extends Pick<ViewProps, 'style' | 'aria-label' | 'aria-expanded' | 'testID'> {
  label: string;
  onPress: () => unknown;
  /** One `primary` a screen. */
  variant?: keyof typeof INK;
  icon?: Glyph;
  compact?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  busy,
  style,
  ...props
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const ink = INK[variant];
  return (
    <Touchable
      {...props}
      aria-busy={busy}
      onPress={() => busy || onPress()}
      style={[styles.button, styles[variant], compact && styles.compact, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon icon={icon} size={20} color={ink} />
      )}
      <Text variant={compact ? 'captionStrong' : 'bodyStrong'} color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Pick<ViewProps, 'style' | 'testID'> {
  icon: Glyph;
  /** What a screen reader says. */
  label: string;
  onPress: () => unknown;
  /** `raised` stands on a photo. */
  variant?: 'plain' | 'raised' | 'primary';
  color?: ColorName;
  filled?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'primary' ? 'onAccent' : 'text',
  filled,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.round, variant !== 'plain' && styles[variant], style]}
    >
      <Icon icon={icon} color={color} filled={filled} />
    </Touchable>
  );
}

const useStyles = makeStyles(colors => ({
  button: {
    minHeight: 52,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  compact: {minHeight: TOUCH_TARGET, paddingHorizontal: space.md},
  label: {flexShrink: 1, textAlign: 'center'},
  primary: {backgroundColor: colors.accent},
  secondary: {borderWidth: 1, borderColor: colors.accent},
  quiet: {minHeight: TOUCH_TARGET},
  danger: {borderWidth: 1, borderColor: colors.danger},
  raised: {backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.divider},
  round: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
