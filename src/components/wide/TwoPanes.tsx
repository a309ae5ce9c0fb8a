import type {ReactNode} from 'react';
import {StyleSheet, View, type ScrollViewProps} from 'react-native';
import {useIsWide} from '../../hooks';
import {ScrollArea} from '../ScrollArea';
import {READING_WIDTH, space} from '../theme';

interface TwoPanesProps extends Pick<ScrollViewProps, 'onScroll'> {
  /** Mounted afresh when the layout changes, so its state belongs to the caller. */
  first: ReactNode;
  children: ReactNode;
}

/**
 * On a phone, `first` scrolls away above the rest. From tablet width it stays in view beside it.
 * For `<Screen wide scroll={false}>`.
 */
export function TwoPanes({first, children, ...scrolling}: TwoPanesProps): ReactNode {
  const wide = useIsWide();
  return (
    <View style={styles.panes}>
      {wide && (
        <View style={styles.first}>
          <ScrollArea tabIndex={0} contentContainerStyle={[styles.content, styles.beside]}>
            {first}
          </ScrollArea>
        </View>
      )}
      <View style={styles.rest}>
        <ScrollArea {...scrolling} contentContainerStyle={styles.content}>
          {!wide && first}
          {children}
        </ScrollArea>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: {flex: 1, flexDirection: 'row', justifyContent: 'center'},
  first: {flex: 4, maxWidth: READING_WIDTH * 0.8},
  rest: {flex: 5, maxWidth: READING_WIDTH},
  content: {
    flexGrow: 1,
    paddingTop: space.xs,
    paddingHorizontal: space.edge,
    paddingBottom: space.xl,
    gap: space.edge,
  },
  beside: {paddingRight: space.xs},
});
