import {useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, type ReactElement, type ReactNode} from 'react';
import {RefreshControl, ScrollView, StyleSheet, View} from 'react-native';
import type {ListState} from '../hooks';
import {useTexts} from '../hooks';
import {Banner} from './Banner';
import {Column, Divider} from './layout';
import {OrderedRow} from './rowOrder';
import {ErrorState, ListSkeleton, Spinner, type ListShape} from './states';
import {space, useColors} from './theme';

interface PagedListProps<Item> {
  list: ListState<Item>;
  keyOf: (item: Item) => string;
  /** Rows are recycled, so they keep no state of their own. Keep the function stable. */
  renderItem: (item: Item) => ReactElement;
  /** An `EmptyState`. */
  empty: ReactNode;
  /** Scrolls away with the list. */
  header?: ReactNode;
  /** Follows the last item that has loaded. */
  ending?: ReactNode;
  /** Rows are divided by lines and cards by gaps. */
  shape?: ListShape;
}

/** For every `FlashList`. */
export const LIST_DEFAULTS = {
  // It wraps its scroller in `Animated` itself, so its default one is wrapped twice.
  renderScrollComponent: ScrollView,
  scrollEventThrottle: 1,
  CellRendererComponent: OrderedRow,
};

function Gap() {
  return <View style={styles.gap} />;
}

/** An endless list with its loading, empty, error and offline states. For `<Screen scroll={false}>`. */
export function PagedList<Item>({
  list,
  keyOf,
  renderItem,
  empty,
  header,
  ending,
  shape = 'rows',
}: PagedListProps<Item>): ReactNode {
  const t = useTexts('common');
  const colors = useColors();
  const scroller = useRef<FlashListRef<Item>>(null);
  useScrollToTop(scroller);
  const {items, error, refresh, identity} = list;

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
      <ListSkeleton shape={shape} />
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
    <FlashList
      ref={scroller}
      data={items}
      keyExtractor={keyOf}
      renderItem={({item}) => renderItem(item)}
      ItemSeparatorComponent={shape === 'rows' ? Divider : Gap}
      ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : null}
      ListEmptyComponent={<>{whenEmpty()}</>}
      ListFooterComponent={footer()}
      onEndReached={list.loadMore}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{disabled: true}}
      {...LIST_DEFAULTS}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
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
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: space.edge, paddingBottom: space.xl},
  header: {paddingBottom: space.md},
  footer: {paddingTop: space.lg},
  gap: {height: space.lg},
});
