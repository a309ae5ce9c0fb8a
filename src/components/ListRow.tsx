import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {Children, Fragment, isValidElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, type Glyph} from './Icon';
import {Card, Divider} from './layout';
import {Text} from './Text';
import {space} from './theme';
import {Touchable} from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: Glyph;
  /** In place of the icon, such as an avatar. */
  leading?: ReactNode;
  /** Inside the pressable area, such as a badge. */
  detail?: ReactNode;
  /** Buttons of their own, beside the pressable area. */
  actions?: ReactNode;
  onPress?: () => unknown;
  /** For a row that acts at once and leads nowhere, so it gets no arrow. */
  inPlace?: boolean;
  danger?: boolean;
  /** Without side padding, for a row that stands on the screen and not in a `RowGroup`. */
  flush?: boolean;
  'aria-label'?: string;
}

export function ListRow(props: ListRowProps): ReactNode {
  const {title, subtitle, icon, leading, detail, actions, onPress, inPlace, danger, flush} = props;
  const main = [styles.main, !!leading && styles.withLeading];
  const content = (
    <>
      {leading ?? (icon && <Icon icon={icon} color={danger ? 'danger' : 'muted'} />)}
      <View style={styles.texts}>
        <Text color={danger ? 'danger' : 'text'}>{title}</Text>
        {!!subtitle && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {detail}
      {onPress && !actions && !inPlace && !danger && (
        <Icon icon={ChevronRight} size={18} color="muted" />
      )}
    </>
  );
  return (
    <View style={[styles.row, !flush && styles.padded]}>
      {onPress ? (
        <Touchable aria-label={props['aria-label']} onPress={() => onPress()} style={main}>
          {content}
        </Touchable>
      ) : (
        <View style={main}>{content}</View>
      )}
      {actions}
    </View>
  );
}

/** Rows in one card, with lines between them. */
export function RowGroup({children}: {children: ReactNode}): ReactNode {
  return (
    <Card flush>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.xs,
  },
  padded: {paddingHorizontal: space.lg},
  main: {
    flexGrow: 1,
    flexShrink: 1,
    // With less room than this, which large text causes, the actions move to a line of their own.
    flexBasis: 196,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingVertical: space.md,
  },
  withLeading: {flexBasis: 224},
  texts: {flex: 1},
});
