import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import {useRef, useState, type ReactNode} from 'react';
import {Pressable, StyleSheet, View, type LayoutRectangle} from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import type {PhotoView} from '#contract/photos/views';
import {IconButton, makeStyles, Photo, radius, Row, space, Text} from '../../../components';
import {useReducedMotion} from '../../../hooks';
import {useTexts} from '../texts';
import {Zoom} from './Zoom';

const SWIPE_START = 12;

/** Leaves vertical drags to the page that the photos are on, and two fingers to zooming. */
function swipeSideways(gesture: CarouselPanGesture) {
  gesture.activeOffsetX([-SWIPE_START, SWIPE_START]).failOffsetY([-SWIPE_START, SWIPE_START]);
  gesture.maxPointers(1);
  gesture.config.touchAction = 'pan-y';
}

interface PagerProps {
  photos: PhotoView[];
  startAt?: number;
  /** With it, photos fill the frame and can be tapped. Without it, each is whole and zooms. */
  onEnlarge?: (index: number) => void;
}

/** Fills its parent. Its buttons do what swiping and pinching do. */
export function Pager({photos, startAt = 0, onEnlarge}: PagerProps): ReactNode {
  const t = useTexts();
  const styles = useStyles();
  const animated = !useReducedMotion();
  const carousel = useRef<CarouselRef>(null);
  // With a mouse, letting go after a drag is also a click.
  const moving = useRef(false);
  const [frame, setFrame] = useState<LayoutRectangle>();
  const [reached, setIndex] = useState(startAt);
  const [zoomed, setZoomed] = useState(false);
  const total = photos.length;
  const index = Math.min(reached, total - 1);
  const place = {number: index + 1, total};

  function show(next: number) {
    setIndex(next);
    setZoomed(false);
    carousel.current?.scrollTo({index: next, animated});
  }

  const slides = frame && (
    <Carousel
      ref={carousel}
      data={photos}
      defaultIndex={startAt}
      loop={false}
      scrollEnabled={total > 1 && !zoomed}
      renderWindowSize={2}
      style={{width: frame.width, height: frame.height}}
      onConfigurePanGesture={swipeSideways}
      onScrollStart={() => (moving.current = true)}
      onSnapToItem={settled => {
        moving.current = false;
        setIndex(settled);
      }}
      renderItem={({item, index: at}) => (
        <Photo
          photo={item}
          size="full"
          fit={onEnlarge ? 'cover' : 'contain'}
          cachedAs={onEnlarge && at === 0 ? 'card' : undefined}
          style={styles.fill}
        />
      )}
    />
  );

  return (
    <View
      style={styles.fill}
      onLayout={({nativeEvent: {layout}}) => layout.width > 0 && setFrame(layout)}
    >
      {onEnlarge ? (
        <Pressable
          role="button"
          aria-label={t('enlarge', place)}
          onPress={() => moving.current || onEnlarge(index)}
          style={StyleSheet.absoluteFill}
        >
          {slides}
        </Pressable>
      ) : (
        <View
          accessible
          role="img"
          aria-label={t('photoOf', place)}
          style={StyleSheet.absoluteFill}
        >
          {frame && (
            <Zoom frame={frame} zoomed={zoomed} onChange={setZoomed}>
              {slides}
            </Zoom>
          )}
        </View>
      )}
      {!onEnlarge && (
        <IconButton
          icon={zoomed ? ZoomOut : ZoomIn}
          variant="raised"
          label={t(zoomed ? 'zoomOut' : 'zoomIn')}
          onPress={() => setZoomed(!zoomed)}
          style={styles.zoom}
        />
      )}
      {total > 1 && (
        <Row gap="none" style={styles.controls}>
          <IconButton
            icon={ChevronLeft}
            label={t('previousPhoto')}
            disabled={index === 0}
            onPress={() => show(index - 1)}
          />
          <Text role="status" variant="captionStrong">
            {index + 1} / {total}
          </Text>
          <IconButton
            icon={ChevronRight}
            label={t('nextPhoto')}
            disabled={index >= total - 1}
            onPress={() => show(index + 1)}
          />
        </Row>
      )}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  fill: {flex: 1},
  zoom: {position: 'absolute', left: space.md, bottom: space.md},
  controls: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
