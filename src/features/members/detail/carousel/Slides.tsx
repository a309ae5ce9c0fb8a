import {useCallback, type ReactNode, type Ref} from 'react';
import {StyleSheet} from 'react-native';
import {clamp, useSharedValue, withTiming} from 'react-native-reanimated';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import {scheduleOnRN} from 'react-native-worklets';
import type {PhotoView} from '#contract/photos/views';
import {Photo} from '../../../../components';

const SWIPE_START = 12;
/** In points a second. A finger that is slower has stopped. */
const RESTING_SPEED = 100;

interface SlidesProps {
  ref: Ref<CarouselRef>;
  photos: PhotoView[];
  fit: 'cover' | 'contain';
  frame: {width: number; height: number};
  startAt: number;
  locked?: boolean;
  onMove: () => void;
  onSettle: (index: number) => void;
}

/** Swipes sideways. Vertical drags are left to the page, and two fingers to zooming. */
export function Slides(props: SlidesProps): ReactNode {
  const {ref, photos, fit, frame, startAt, locked, onMove, onSettle} = props;
  const {width, height} = frame;
  const total = photos.length;
  const offset = useSharedValue(-startAt * width);

  const configureSwipe = useCallback(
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

  return (
    <Carousel
      ref={ref}
      data={photos}
      defaultIndex={startAt}
      loop={false}
      scrollEnabled={total > 1 && !locked}
      scrollOffsetValue={offset}
      renderWindowSize={2}
      style={{width, height}}
      onConfigurePanGesture={configureSwipe}
      onScrollStart={onMove}
      onSnapToItem={onSettle}
      renderItem={({item, index}) => (
        <Photo
          photo={item}
          size={fit === 'cover' && item.crop ? 'card' : 'full'}
          fit={fit}
          cachedAs={fit === 'cover' && index === 0 && !item.crop ? 'card' : undefined}
          style={styles.slide}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({slide: {flex: 1}});
