import type {ReactNode} from 'react';
import {StyleSheet, View, type ViewProps, type ViewStyle} from 'react-native';
import {Text} from './Text';
import {makeStyles, radius, space} from './theme';
import {Touchable} from './Touchable';

interface StackProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries({none: 0, ...space}).map(([name, gap]) => [name, {gap}])),
);
const stack = StyleSheet.create({
  grow: {flex: 1},
  row: {flexDirection: 'row'},
  wrap: {flexWrap: 'wrap'},
});

export function Column({gap = 'md', align, justify, grow, style, ...props}: StackProps): ReactNode {
  const layout = [gaps[gap], align && {alignItems: align}, justify && {justifyContent: justify}];
  return <View {...props} style={[layout, grow && stack.grow, style]} />;
}

export function Row({wrap, style, ...props}: StackProps & {wrap?: boolean}): ReactNode {
  return (
    <Column gap="sm" align="center" {...props} style={[stack.row, wrap && stack.wrap, style]} />
  );
}

interface SectionProps {
  title: string;
  /** A short remark opposite the title, such as a count. */
  aside?: string;
  hint?: string;
  children: ReactNode;
}

export function Section({title, aside, hint, children}: SectionProps): ReactNode {
  return (
    <Column>
      <Column gap="xs">
        <Row wrap justify="space-between" align="baseline">
          <Text variant="heading" level={2}>
            {title}
          </Text>
          {!!aside && (
            <Text variant="caption" color="muted">
              {aside}
            </Text>
          )}
        </Row>
        {!!hint && (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        )}
      </Column>
      {children}
    </Column>
  );
}

interface CardProps extends ViewProps {
  /** Without padding, for a photo or rows that reach the card's edge. */
  flush?: boolean;
  /** Makes the whole card one button, so it must hold no others. */
  onPress?: () => void;
}

export function Card({flush, onPress, style, ...props}: CardProps): ReactNode {
  const styles = useStyles();
  const look = [styles.card, !flush && styles.padded, style];
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={look} />
  ) : (
    <View {...props} style={look} />
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = makeStyles(colors => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  padded: {padding: space.lg, gap: space.md},
  divider: {height: 1, backgroundColor: colors.divider},
}));
