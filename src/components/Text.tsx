import {Children, Fragment, type ReactNode} from 'react';
import {StyleSheet, Text as NativeText, type TextProps as NativeTextProps} from 'react-native';
import {legibleText} from '#contract/common/text';
import {useAnnouncement} from '../hooks';
import {makeStyles, MAX_SCALE, typography, type ColorName, type TextVariant} from './theme';

const TITLES: TextVariant[] = ['display', 'title', 'name'];
const SCALE_LIMITS: Partial<Record<TextVariant, number>> = MAX_SCALE;
const PLAIN_FACE = {fontFamily: typography.label.fontFamily};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  center?: boolean;
  /** Makes it a heading: 1 for the screen's title, 2 for a section. */
  level?: 1 | 2 | 3;
}

/** Any string may hold what a member wrote. */
function legible(content: ReactNode): ReactNode {
  if (typeof content === 'string') return legibleText(content);
  return Array.isArray(content) ? Children.map(content as ReactNode[], legible) : content;
}

/** The title face draws "&" as a flourish that few people recognise. */
function withPlainAmpersands(text: ReactNode): ReactNode {
  if (typeof text !== 'string' || !text.includes('&')) return text;
  return text.split('&').map((part, index) => (
    <Fragment key={index}>
      {index > 0 && <NativeText style={PLAIN_FACE}>&</NativeText>}
      {part}
    </Fragment>
  ));
}

export function Text({
  variant = 'body',
  color = 'text',
  center,
  level,
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const inks = useInks();
  const heading = level && ({role: 'heading', 'aria-level': level} as const);
  const content = legible(children);
  return (
    <NativeText
      {...heading}
      maxFontSizeMultiplier={SCALE_LIMITS[variant]}
      {...props}
      style={[typography[variant], inks[color], center && styles.center, style]}
    >
      {TITLES.includes(variant) ? withPlainAmpersands(content) : content}
    </NativeText>
  );
}

/** A result that a screen reader says whenever it changes. */
export function StatusText(props: TextProps & {children: string | null | undefined}): ReactNode {
  useAnnouncement(props.children);
  return <Text role="status" {...props} />;
}

const styles = StyleSheet.create({center: {textAlign: 'center'}});

// Sheets are resolved once, and inline styles again in every render of every list row.
const useInks = makeStyles(colors =>
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, {color, maxWidth: '100%'} as const]),
  ),
);
