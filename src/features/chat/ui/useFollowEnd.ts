import type {FlashListRef} from '@shopify/flash-list';
import {useRef, useState, type RefObject} from 'react';
import type {NativeScrollEvent, NativeSyntheticEvent} from 'react-native';

const AT_END = 32;
const FAR_FROM_END = 240;

interface FollowEnd {
  offersEnd: boolean;
  goToEnd: () => void;
  listProps: {
    onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
    onContentSizeChange: () => void;
    onLayout: () => void;
  };
}

/** Where a row begins, if showing the list's end would push that off the screen. */
function topIfOutOfView<Row>(list: FlashListRef<Row>, index: number): number | undefined {
  const top = list.getLayout(index)?.y;
  if (top === undefined) return undefined;
  const below = list.getChildContainerDimensions().height - top;
  return below > list.getWindowSize().height + AT_END ? top : undefined;
}

/**
 * Keeps a list's end in view as messages arrive, cards load and the keyboard opens, until the
 * member scrolls back. Only the member can take it past the row at `firstUnread`.
 */
export function useFollowEnd<Row>(
  list: RefObject<FlashListRef<Row> | null>,
  firstUnread: number | undefined,
): FollowEnd {
  const position = useRef({following: true, offset: 0});
  const skipped = useRef<number>(undefined);
  const [left, setLeft] = useState<'near' | 'far'>();

  function goToEnd() {
    skipped.current = firstUnread;
    position.current.following = true;
    list.current?.scrollToEnd({animated: false});
  }

  function follow() {
    if (!position.current.following || !list.current) return;
    const mustShow = firstUnread !== undefined && firstUnread !== skipped.current;
    const offset = mustShow ? topIfOutOfView(list.current, firstUnread) : undefined;
    if (offset === undefined) return void list.current.scrollToEnd({animated: false});
    position.current.following = false;
    list.current.scrollToOffset({offset, animated: false, skipFirstItemOffset: false});
    setLeft('near');
  }

  function onScroll({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>) {
    const {contentSize, contentOffset, layoutMeasurement} = nativeEvent;
    const distance = contentSize.height - contentOffset.y - layoutMeasurement.height;
    const wentBack = contentOffset.y < position.current.offset;
    const following = distance <= AT_END || (position.current.following && !wentBack);
    if (following && !position.current.following) skipped.current = firstUnread;
    position.current = {following, offset: contentOffset.y};
    setLeft(following ? undefined : distance > FAR_FROM_END ? 'far' : 'near');
  }

  return {
    offersEnd: left === 'far' || (left === 'near' && firstUnread !== undefined),
    goToEnd,
    listProps: {onScroll, onContentSizeChange: follow, onLayout: follow},
  };
}
