import {useIsFocused} from '@react-navigation/native';
import type {ViewToken} from '@shopify/flash-list';
import {useCallback, useEffect, useState} from 'react';
import {useForeground} from '../../../hooks';
import {chat} from '../store';
import {isStored, type Line} from './lines';

type OnViewable = (change: {viewableItems: ViewToken<Line>[]}) => void;

/** A message counts as read once it is on this screen while the screen is in front. */
export function useReadOnScreen(partnerId: string): OnViewable {
  const [newestShown, setNewestShown] = useState(0);
  const focused = useIsFocused();
  const inFront = useForeground() && focused;
  useEffect(() => {
    if (inFront && newestShown > 0) chat.markSeen(partnerId, newestShown);
  }, [inFront, newestShown, partnerId]);

  return useCallback(({viewableItems}) => {
    const seqs = viewableItems.map(({item}) => (isStored(item) ? item.seq : 0));
    setNewestShown(before => Math.max(before, ...seqs));
  }, []);
}
