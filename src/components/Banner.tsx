import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../hooks';
import {Icon, type Glyph} from './Icon';
import {Text} from './Text';
import {radius, space, TONES, TOUCH_TARGET, useColors, type Tone} from './theme';
import {Touchable} from './Touchable';

interface BannerProps {
  title?: string;
  message?: string;
  tone?: Tone;
  icon?: Glyph;
  action?: {label: string; onPress: () => unknown};
  children?: ReactNode;
}

export function Banner({
  title,
  message,
  tone = 'notice',
  icon,
  action,
  children,
}: BannerProps): ReactNode {
  const colors = useColors();
  const {color, fill} = TONES[tone];
  const alerts = tone === 'danger';
  useAnnouncement(alerts ? [title, message].filter(Boolean).join(' ') : null);
  return (
    <View
      role={alerts ? 'alert' : undefined}
      style={[styles.banner, {backgroundColor: colors[fill]}]}
    >
      {icon && <Icon icon={icon} size={20} color={color} />}
      <View style={styles.body}>
        {!!title && (
          <Text variant="captionStrong" color={color}>
            {title}
          </Text>
        )}
        {!!message && (
          <Text variant="caption" color={color}>
            {message}
          </Text>
        )}
        {children}
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="captionStrong" color={color} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
  },
  body: {flex: 1, gap: 2},
  action: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingVertical: space.sm,
    marginBottom: -space.sm,
  },
  actionLabel: {textDecorationLine: 'underline'},
});
