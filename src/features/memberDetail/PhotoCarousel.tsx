import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import {useRef, useState, type ReactNode} from 'react';
import {Modal, Pressable, StyleSheet, View, type LayoutRectangle} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {PhotoView} from '#contract/photos/views';
import {
  IconButton,
  makeStyles,
  Photo,
  radius,
  Row,
  space,
  Text,
  useCommonTexts,
} from '../../components';
import {useReducedMotion} from '../../hooks';
import {useTexts} from './texts';

const SWIPE_START = 12;

/** Leaves vertical drags to the page that the photos are on. */
function swipeSideways(gesture: CarouselPanGesture) {
  gesture.activeOffsetX([-SWIPE_START, SWIPE_START]).failOffsetY([-SWIPE_START, SWIPE_START]);
  gesture.config.touchAction = 'pan-y';
}

interface PagerProps {
  photos: PhotoView[];
  startAt?: number;
  /** With it, photos fill the frame and can be tapped. Without it, all of each is shown. */
  onEnlarge?: (index: number) => void;
}

/** Fills its parent. The two arrows do all that swiping does. */
function Pager({photos, startAt = 0, onEnlarge}: PagerProps) {
  const t = useTexts();
  const styles = useStyles();
  const animated = !useReducedMotion();
  const carousel = useRef<CarouselRef>(null);
  // With a mouse, letting go after a drag is also a click.
  const moving = useRef(false);
  const [frame, setFrame] = useState<LayoutRectangle>();
  const [index, setIndex] = useState(startAt);
  const total = photos.length;
  const place = {number: index + 1, total};

  function show(next: number) {
    setIndex(next);
    carousel.current?.scrollTo({index: next, animated});
  }

  const slides = frame && (
    <Carousel
      ref={carousel}
      data={photos}
      defaultIndex={startAt}
      loop={false}
      scrollEnabled={total > 1}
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
          {slides}
        </View>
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

function EnlargedPhotos({
  photos,
  startAt,
  onClose,
}: {
  photos: PhotoView[];
  startAt: number;
  onClose: () => void;
}) {
  const t = useTexts();
  const common = useCommonTexts();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const animationType = useReducedMotion() ? 'none' : 'fade';
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      aria-label={t('photos')}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a window of its own, which the app's gesture root does not reach. */}
      <GestureHandlerRootView
        style={[styles.darkRoom, {paddingTop: insets.top, paddingBottom: insets.bottom}]}
      >
        <View onAccessibilityEscape={onClose} style={styles.fill}>
          <IconButton
            icon={X}
            variant="raised"
            label={common('close')}
            onPress={onClose}
            style={styles.close}
          />
          <Pager photos={photos} startAt={startAt} />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

/** Fills its parent. Swipe between the photos, or tap one to see all of it. */
export function PhotoCarousel({photos}: {photos: PhotoView[]}): ReactNode {
  const t = useTexts();
  const [enlarged, setEnlarged] = useState<number | null>(null);
  if (photos.length === 0)
    return <Photo photo={null} size="card" label={t('noPhoto')} style={StyleSheet.absoluteFill} />;
  return (
    <>
      <Pager key={photos.map(photo => photo.id).join()} photos={photos} onEnlarge={setEnlarged} />
      {enlarged !== null && (
        <EnlargedPhotos photos={photos} startAt={enlarged} onClose={() => setEnlarged(null)} />
      )}
    </>
  );
}

const useStyles = makeStyles(colors => ({
  fill: {flex: 1},
  darkRoom: {flex: 1, backgroundColor: '#000000'},
  close: {position: 'absolute', top: space.md, right: space.md, zIndex: 1},
  controls: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
