import type {FlashListProps, FlashListRef} from '@shopify/flash-list';
import {createContext, use, useLayoutEffect, useRef, type RefObject} from 'react';

/** Holds the key of a list's top item for a list that moves to another pane as the window changes. */
export const PlaceContext = createContext<RefObject<string | null> | null>(null);

type Handlers<Item> = Pick<
  FlashListProps<Item>,
  'onScroll' | 'onCommitLayoutEffect' | 'onContentSizeChange'
>;

/** The first item of which at least half is in view, unless that is the list's start. */
function topIndex<Item>(list: FlashListRef<Item>, offset: number): number | undefined {
  const top = offset - list.getFirstItemOffset();
  for (let index = Math.max(0, list.getFirstVisibleIndex()); ; index++) {
    const layout = list.getLayout(index);
    if (!layout) return undefined;
    if (layout.y + layout.height / 2 >= top) return index > 0 ? index : undefined;
  }
}

/**
 * When `geometry` changes, holds the item that was at the top there until the member scrolls.
 * One jump would not do, since rows are measured again over several frames.
 */
export function useKeepPlace<Item>(
  list: RefObject<FlashListRef<Item> | null>,
  items: readonly Item[] | undefined,
  keyOf: (item: Item) => string,
  geometry: string,
): Handlers<Item> {
  const own = useRef<string>(null);
  const placeRef = use(PlaceContext) ?? own;
  const holding = useRef<{offset?: number}>(null);
  useLayoutEffect(() => {
    holding.current = placeRef.current === null ? null : {};
  }, [geometry, placeRef]);

  function hold() {
    if (!holding.current || !list.current || !items) return;
    const index = items.findIndex(item => keyOf(item) === placeRef.current);
    const layout = index < 0 ? undefined : list.current.getLayout(index);
    if (!layout) return;
    const offset = layout.y + list.current.getFirstItemOffset();
    holding.current.offset = offset;
    list.current.scrollToOffset({offset, animated: false});
  }

  return {
    onCommitLayoutEffect: hold,
    onContentSizeChange: hold,
    onScroll({nativeEvent: {contentOffset, contentSize, layoutMeasurement}}) {
      const end = contentSize.height - layoutMeasurement.height;
      const held = holding.current?.offset;
      if (held !== undefined && Math.abs(Math.min(held, end) - contentOffset.y) < 2) return;
      holding.current = null;
      const index = list.current ? topIndex(list.current, contentOffset.y) : undefined;
      const item = index === undefined ? undefined : items?.[index];
      placeRef.current = item === undefined ? null : keyOf(item);
    },
  };
}
