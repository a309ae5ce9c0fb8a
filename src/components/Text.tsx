import type {ReactNode} from 'react';
import {Text as NativeText, type TextProps as NativeTextProps} from 'react-native';
import {typography, useColors, type ColorName, type TextVariant} from './theme';
import {TITLE_MAX_SCALE} from './theme/font/types';

const TITLES: TextVariant[] = ['display', 'title', 'name'];

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  center?: boolean;
  /** Makes it a heading: 1 for the screen's title, 2 for a section. */
  level?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  color = 'text',
  center,
  level,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const heading = level && ({role: 'heading', 'aria-level': level} as const);
  return (
    <NativeText
      {...heading}
      maxFontSizeMultiplier={TITLES.includes(variant) ? TITLE_MAX_SCALE : undefined}
      {...props}
      style={[
        typography[variant],
        {color: colors[color], maxWidth: '100%'},
        center && {textAlign: 'center'},
        style,
      ]}
    />
  );
}
