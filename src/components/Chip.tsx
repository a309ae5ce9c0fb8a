import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Icon, type Glyph} from './Icon';
import {Text} from './Text';
import {makeStyles, radius, space, TONES, TOUCH_TARGET, useColors, type Tone} from './theme';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** With `selected` it is a checkbox, unless given another role; without, a button. */
  selected?: boolean;
  role?: 'checkbox' | 'radio' | 'button';
  icon?: Glyph;
  disabled?: boolean;
  'aria-label'?: string;
}

export function Chip({
  label,
  selected,
  role = selected === undefined ? 'button' : 'checkbox',
  icon = selected ? Check : undefined,
  ...props
}: ChipProps): ReactNode {
  const styles = useStyles();
  const ink = selected ? 'onAccent' : 'text';
  return (
    <Touchable
      {...props}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={[styles.pill, styles.chip, selected && styles.selected]}
    >
      {icon && <Icon icon={icon} size={16} color={ink} />}
      <Text variant="label" color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: Glyph;
}

/** A fact or a status. It cannot be pressed. */
export function Tag({label, tone = 'neutral', icon}: TagProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const {color, fill} = TONES[tone];
  return (
    <View style={[styles.pill, styles.tag, {backgroundColor: colors[fill]}]}>
      {icon && <Icon icon={icon} size={14} color={color} />}
      <Text
        variant={tone === 'neutral' ? 'caption' : 'captionStrong'}
        color={color}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const BADGE_MAX = 99;

/** A count, hidden at zero. Its owner says what it counts in its own accessibility label. */
export function Badge({count}: {count: number}): ReactNode {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View style={styles.badge}>
      <Text variant="mark" color="onAccent" center>
        {count > BADGE_MAX ? `${BADGE_MAX}+` : count}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingVertical: space.xs,
    borderRadius: TOUCH_TARGET / 2,
  },
  chip: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  selected: {backgroundColor: colors.accent, borderColor: colors.accent},
  tag: {paddingHorizontal: space.md},
  label: {flexShrink: 1},
  badge: {
    minWidth: 20,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
