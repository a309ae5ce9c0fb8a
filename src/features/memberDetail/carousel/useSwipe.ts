import {useCallback} from 'react';
import {clamp, useSharedValue, withTiming, type SharedValue} from 'react-native-reanimated';
import type {CarouselPanGesture} from 'react-native-reanimated-carousel';
import {scheduleOnRN} from 'react-native-worklets';

const SWIPE_START = 12;
/** In points a second. A finger that is slower has stopped. */
const RESTING_SPEED = 100;

interface Slides {
  width: number;
  total: number;
  onSettle: (index: number) => void;
}

interface SwipeProps {
  scrollOffsetValue: SharedValue<number>;
  onConfigurePanGesture: (gesture: CarouselPanGesture) => void;
}

/** Props for a `Carousel`. Vertical drags are left to the page, and two fingers to zooming. */
export function useSwipe({width, total, onSettle}: Slides): SwipeProps {
  const offset = useSharedValue(0);
  const onConfigurePanGesture = useCallback(
    (gesture: CarouselPanGesture) => {
      gesture.activeOffsetX([-SWIPE_START, SWIPE_START]).failOffsetY([-SWIPE_START, SWIPE_START]);
      gesture.maxPointers(1);
      gesture.config.touchAction = 'pan-y';
      // The carousel only turns for a moving finger, and its `scrollTo` ignores the nearest slide.
      gesture.onEnd(({translationX, velocityX}) => {
        'worklet';
        if (Math.abs(translationX) < width / 2 || Math.abs(velocityX) > RESTING_SPEED) return;
        const nearest = clamp(Math.round(-offset.get() / width), 0, total - 1);
        offset.set(
          withTiming(-nearest * width, {}, finished => {
            'worklet';
            if (finished) scheduleOnRN(onSettle, nearest);
          }),
        );
      });
    },
    [offset, width, total, onSettle],
  );
  return {scrollOffsetValue: offset, onConfigurePanGesture};
}
