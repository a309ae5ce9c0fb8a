import clamp from 'lodash/clamp';
import {useRef, type ReactNode} from 'react';
import {Platform, View, type GestureResponderEvent, type ViewStyle} from 'react-native';
import {CROP_POSITION, regionOf, type Crop, type Size} from '#contract/photos/crop';
import {PHOTO_ASPECT} from '#contract/photos/limits';
import type {PhotoView} from '#contract/photos/views';
import {FACE_HEIGHT, makeStyles, Photo, radius} from '../../components';

const WIDTH = 224;
/** On a common phone a card's picture is about this wide for its height, and loses the rest. */
const CARD_ASPECT = 1.25;
const CUT_OFF = WIDTH / PHOTO_ASPECT - WIDTH / CARD_ASPECT;

/** The crop after its photo was dragged so many points. A side with nothing to spare stays put. */
function dragged(crop: Crop, photo: Size, right: number, down: number): Crop {
  const region = regionOf(photo, crop);
  const pixelsPerPoint = region.width / WIDTH;
  const moved = (position: number, points: number, spare: number) =>
    spare > 0
      ? clamp(
          Math.round(position - (100 * points * pixelsPerPoint) / spare),
          CROP_POSITION.min,
          CROP_POSITION.max,
        )
      : position;
  return {
    zoom: crop.zoom,
    x: moved(crop.x, right, photo.width - region.width),
    y: moved(crop.y, down, photo.height - region.height),
  };
}

interface CropFrameProps {
  photo: PhotoView;
  crop: Crop;
  onChange: (crop: Crop) => void;
}

/** The photo as a card would show it, which a finger or a mouse can drag. */
export function CropFrame({photo, crop, onChange}: CropFrameProps): ReactNode {
  const styles = useStyles();
  const size = useRef<Size>(null);
  const grip = useRef({pageX: 0, pageY: 0, crop});

  function grab({nativeEvent: {pageX, pageY}}: GestureResponderEvent) {
    grip.current = {pageX, pageY, crop};
    // Keeps Android's scroll view from taking the touch.
    return true;
  }

  function drag({nativeEvent: {pageX, pageY}}: GestureResponderEvent) {
    const from = grip.current;
    if (size.current)
      onChange(dragged(from.crop, size.current, pageX - from.pageX, pageY - from.pageY));
  }

  return (
    <View
      testID="crop-frame"
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={grab}
      onResponderMove={drag}
      style={[styles.frame, Platform.OS === 'web' && DRAGGABLE]}
    >
      <Photo
        photo={{...photo, crop}}
        size="full"
        onMeasured={measured => (size.current = measured)}
        style={styles.photo}
      />
      <View style={[styles.shade, styles.above]} />
      <View style={[styles.shade, styles.below]} />
    </View>
  );
}

const DRAGGABLE = {touchAction: 'none', userSelect: 'none', cursor: 'pointer'} as ViewStyle;

const useStyles = makeStyles(colors => ({
  frame: {
    width: WIDTH,
    aspectRatio: PHOTO_ASPECT,
    alignSelf: 'center',
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  photo: {flex: 1, pointerEvents: 'none'},
  shade: {
    position: 'absolute',
    left: 0,
    right: 0,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  above: {top: 0, height: CUT_OFF * FACE_HEIGHT},
  below: {bottom: 0, height: CUT_OFF * (1 - FACE_HEIGHT)},
}));
