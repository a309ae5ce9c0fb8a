import {useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useMemo, useRef, type ReactElement, type ReactNode} from 'react';
import {RefreshControl, ScrollView, StyleSheet, View} from 'react-native';
import type {ListState} from '../hooks';
import {useTexts} from '../hooks';
import {Banner} from './Banner';
import {Column, Divider} from './layout';
import {OrderedRow} from './rowOrder';
import {ErrorState, ListSkeleton, Spinner, type ListShape} from './states';
import {space, useColors} from './theme';
import {CardShapeContext, GRID_GAP, useGrid} from './wide/grid';
import {useRoom} from './wide/room';
import {useKeepPlace} from './wide/useKeepPlace';

interface PagedListProps<Item> {
  list: ListState<Item>;
  keyOf: (item: Item) => string;
  /** Rows are recycled, so they keep no state of their own. Keep the function stable. */
  renderItem: (item: Item) => ReactElement;
  /** An `EmptyState`. */
  empty: ReactNode;
  /** Scrolls away with the list. */
  header?: ReactNode;
  /** Follows the first row of cards, so that it does not push them all off the screen. */
  aside?: ReactNode;
  /** Follows the last item that has loaded. */
  ending?: ReactNode;
  /** Rows are divided by lines and cards by gaps. `cards` fill as many columns as fit. */
  shape?: ListShape;
}

/** For every `FlashList`. */
export const LIST_DEFAULTS = {
  // It wraps its scroller in `Animated` itself, so its default one is wrapped twice.
  renderScrollComponent: ScrollView,
  scrollEventThrottle: 1,
  CellRendererComponent: OrderedRow,
};

const ASIDE = Symbol('aside');

function Gap() {
  return <View style={styles.gap} />;
}

const SEPARATORS = {rows: Divider, textCards: Gap, cards: undefined};

/** An endless list with its loading, empty, error and offline states. For `<Screen scroll={false}>`. */
export function PagedList<Item>({
  list,
  keyOf,
  renderItem,
  empty,
  header,
  aside,
  ending,
  shape = 'rows',
}: PagedListProps<Item>): ReactNode {
  const t = useTexts('common');
  const colors = useColors();
  const scroller = useRef<FlashListRef<Item | typeof ASIDE>>(null);
  useScrollToTop(scroller);
  const {items, error, refresh, identity} = list;

  const isGrid = shape === 'cards';
  const {columns, cardShape} = useGrid();
  const hasAside = !!aside && !!items?.length;
  const cells = useMemo(
    (): readonly (Item | typeof ASIDE)[] | undefined =>
      hasAside ? [...items.slice(0, columns), ASIDE, ...items.slice(columns)] : items,
    [items, hasAside, columns],
  );
  const keyOfCell = (cell: Item | typeof ASIDE) => (cell === ASIDE ? 'aside' : keyOf(cell));
  const keepPlace = useKeepPlace(scroller, cells, keyOfCell, `${useRoom()} ${cardShape}`);
  // With one column FlashList changes its layout engine, and the other keeps stale widths.
  const tracks = Math.max(2, columns);

  function renderCell({item}: {item: Item | typeof ASIDE}) {
    if (item !== ASIDE) {
      return isGrid ? <View style={styles.cell}>{renderItem(item)}</View> : renderItem(item);
    }
    // The empty view ends it with a gap only when there is something in it.
    return (
      <Column gap="lg" style={styles.inset}>
        {aside}
        <View />
      </Column>
    );
  }

  const shown = useRef(identity);
  useEffect(() => {
    if (shown.current !== identity) scroller.current?.scrollToOffset({offset: 0, animated: false});
    shown.current = identity;
  }, [identity]);

  function whenEmpty() {
    if (items) return empty;
    return error ? (
      <ErrorState error={error} onRetry={refresh} isRetrying={list.isRefreshing} />
    ) : (
      <ListSkeleton shape={shape} columns={columns} />
    );
  }

  function footer() {
    if (list.isLoadingMore) return <Spinner />;
    // The screen's own banner already reports being offline.
    if (!items || !error || error.code === 'offline') {
      return ending ? <Column style={styles.footer}>{ending}</Column> : null;
    }
    return (
      <View style={styles.footer}>
        <Banner
          tone="danger"
          message={error.message}
          action={{label: t('retry'), onPress: refresh}}
        />
      </View>
    );
  }

  return (
    <CardShapeContext value={cardShape}>
      <FlashList
        ref={scroller}
        data={cells}
        keyExtractor={keyOfCell}
        getItemType={cell => (cell === ASIDE ? 'aside' : 'item')}
        renderItem={renderCell}
        numColumns={isGrid ? tracks : 1}
        overrideItemLayout={(layout, cell) => {
          layout.span = isGrid && (cell === ASIDE || columns === 1) ? tracks : 1;
        }}
        ItemSeparatorComponent={SEPARATORS[shape]}
        ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : null}
        ListHeaderComponentStyle={isGrid && styles.inset}
        ListEmptyComponent={<View style={isGrid && styles.inset}>{whenEmpty()}</View>}
        ListFooterComponentStyle={isGrid && styles.inset}
        ListFooterComponent={footer()}
        onEndReached={list.loadMore}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={{disabled: true}}
        {...LIST_DEFAULTS}
        {...keepPlace}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={isGrid ? styles.grid : styles.content}
        refreshControl={
          <RefreshControl
            refreshing={list.isRefreshing}
            onRefresh={refresh}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surface}
          />
        }
      />
    </CardShapeContext>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: space.edge, paddingBottom: space.xl},
  grid: {paddingHorizontal: space.edge - GRID_GAP / 2, paddingBottom: space.sm},
  cell: {flexGrow: 1, paddingHorizontal: GRID_GAP / 2, paddingBottom: GRID_GAP},
  inset: {paddingHorizontal: GRID_GAP / 2},
  header: {paddingBottom: space.md},
  footer: {paddingTop: space.lg},
  gap: {height: space.lg},
});
