import {useCallback, useRef, useState, type RefObject} from 'react';
import type {NativeScrollEvent, NativeSyntheticEvent} from 'react-native';

const AT_END = 32;
const FAR_FROM_END = 240;

interface Scroller {
  scrollToEnd(options: {animated: boolean}): void;
}

interface FollowEnd {
  isFar: boolean;
  goToEnd: () => void;
  listProps: {
    onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
    onContentSizeChange: () => void;
    onLayout: () => void;
  };
}

/**
 * Keeps a list's end in view as messages arrive, cards load and the keyboard opens, until the
 * member scrolls back.
 */
export function useFollowEnd(list: RefObject<Scroller | null>): FollowEnd {
  const position = useRef({following: true, offset: 0});
  const [isFar, setFar] = useState(false);

  const goToEnd = useCallback(() => {
    position.current.following = true;
    list.current?.scrollToEnd({animated: false});
  }, [list]);

  function follow() {
    if (position.current.following) goToEnd();
  }

  function onScroll({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>) {
    const {contentSize, contentOffset, layoutMeasurement} = nativeEvent;
    const distance = contentSize.height - contentOffset.y - layoutMeasurement.height;
    const wentBack = contentOffset.y < position.current.offset;
    const following = distance <= AT_END || (position.current.following && !wentBack);
    position.current = {following, offset: contentOffset.y};
    setFar(!following && distance > FAR_FROM_END);
  }

  return {isFar, goToEnd, listProps: {onScroll, onContentSizeChange: follow, onLayout: follow}};
}
