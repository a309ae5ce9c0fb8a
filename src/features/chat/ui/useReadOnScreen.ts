import {useIsFocused} from '@react-navigation/native';
import type {FlashListProps, ViewToken} from '@shopify/flash-list';
import {useEffect, useState} from 'react';
import {useForeground} from '../../../hooks';
import {chat} from '../store';
import {isStored, type Line} from './lines';

/** Half of a message is in view or, of a very long one, enough to fill half of the list. */
const SHOWN = [{itemVisiblePercentThreshold: 50}, {viewAreaCoveragePercentThreshold: 50}];

interface ReadOnScreen {
  /** The list has come to rest, and shows a message. */
  hasShown: boolean;
  watchers: FlashListProps<Line>['viewabilityConfigCallbackPairs'];
}

/** A message counts as read once it is on this screen while the screen is in front. */
export function useReadOnScreen(partnerId: string): ReadOnScreen {
  const [newestShown, setNewestShown] = useState(0);
  const focused = useIsFocused();
  const inFront = useForeground() && focused;
  useEffect(() => {
    if (inFront && newestShown > 0) chat.markSeen(partnerId, newestShown);
  }, [inFront, newestShown, partnerId]);

  const [watchers] = useState(() => {
    function onViewableItemsChanged({viewableItems}: {viewableItems: ViewToken<Line>[]}) {
      const seqs = viewableItems.map(({item}) => (isStored(item) ? item.seq : 0));
      setNewestShown(before => Math.max(before, ...seqs));
    }
    return SHOWN.map(viewabilityConfig => ({viewabilityConfig, onViewableItemsChanged}));
  });
  return {hasShown: newestShown > 0, watchers};
}
