import {useEffect, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

const MAX_SCALE = 4;
/** What a double tap or the button zooms to. */
const STEP_SCALE = 2.5;
/** A pinch that ends below this was meant to zoom out fully. */
const LEAST_SCALE = 1.1;
const TAP_SLOP = 12;

interface ZoomProps {
  frame: {width: number; height: number};
  zoomed: boolean;
  onChange: (zoomed: boolean) => void;
  children: ReactNode;
}

/** Pinch or double-tap to zoom, and then drag to look around. Fills its parent. */
export function Zoom({frame: {width, height}, zoomed, onChange, children}: ZoomProps): ReactNode {
  const scale = useSharedValue(1);
  // From the frame's centre, in points on the screen.
  const shift = useSharedValue({x: 0, y: 0});

  function inFrame(x: number, y: number, at: number) {
    'worklet';
    const [spareX, spareY] = [(width * (at - 1)) / 2, (height * (at - 1)) / 2];
    return {x: clamp(x, -spareX, spareX), y: clamp(y, -spareY, spareY)};
  }

  /** Moves the picture so that the point under the fingers stays there at the next scale. */
  function anchor(pointX: number, pointY: number, next: number) {
    'worklet';
    const [fromX, fromY] = [pointX - width / 2, pointY - height / 2];
    const growth = next / scale.get();
    const {x, y} = shift.get();
    shift.set(inFrame(fromX + (x - fromX) * growth, fromY + (y - fromY) * growth, next));
  }

  const pinch = usePinchGesture({
    onUpdate: ({focalX, focalY, scaleChange}) => {
      'worklet';
      const next = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      anchor(focalX, focalY, next);
      scale.set(next);
    },
    onDeactivate: () => {
      'worklet';
      const stays = scale.get() >= LEAST_SCALE;
      if (!stays) scale.set(withTiming(1));
      scheduleOnRN(onChange, stays);
    },
  });
  const drag = usePanGesture({
    enabled: zoomed,
    averageTouches: true,
    onUpdate: ({changeX, changeY}) => {
      'worklet';
      const {x, y} = shift.get();
      shift.set(inFrame(x + changeX, y + changeY, scale.get()));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: TAP_SLOP,
    onActivate: ({x, y}) => {
      'worklet';
      if (!zoomed) anchor(x, y, STEP_SCALE);
      scheduleOnRN(onChange, !zoomed);
    },
  });

  useEffect(() => {
    if (!zoomed) {
      scale.set(withTiming(1));
      shift.set(withTiming({x: 0, y: 0}));
    } else if (scale.get() < LEAST_SCALE) scale.set(withTiming(STEP_SCALE));
  }, [zoomed, scale, shift]);

  const transformed = useAnimatedStyle(() => {
    const {x, y} = inFrame(shift.get().x, shift.get().y, scale.get());
    return {transform: [{translateX: x}, {translateY: y}, {scale: scale.get()}]};
  });

  return (
    <GestureDetector gesture={useSimultaneousGestures(pinch, drag, doubleTap)}>
      <View collapsable={false} style={styles.window}>
        <Animated.View testID="zoom" style={transformed}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({window: {flex: 1, overflow: 'hidden'}});
