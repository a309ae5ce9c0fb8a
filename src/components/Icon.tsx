import type {LucideIcon} from 'lucide-react-native';
import {memo, type ReactNode} from 'react';
import {View} from 'react-native';
import {useColors, type ColorName} from './theme';

/** Import icons singly, as in `import Star from 'lucide-react-native/icons/star'`. */
export type Glyph = LucideIcon;

interface IconProps {
  icon: Glyph;
  size?: number;
  color?: ColorName;
  filled?: boolean;
  /** Only for an icon that says something which no text beside it says. */
  label?: string;
}

export const Icon = memo(function Icon({
  icon: Shape,
  size = 22,
  color = 'text',
  filled,
  label,
}: IconProps): ReactNode {
  const ink = useColors()[color];
  const look = {size, color: ink, fill: filled ? ink : 'none', strokeWidth: 1.9};
  return (
    <View
      {...(label ? {accessible: true, role: 'img', 'aria-label': label} : {'aria-hidden': true})}
    >
      <Shape {...look} />
    </View>
  );
});
