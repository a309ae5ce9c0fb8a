import {StyleSheet, View} from 'react-native';
import {noteTap, recentTap} from './lastTap';
import {isShielded, raiseShield} from './shield';
import type {DoubleTapGuard} from './types';

/** Touches in a modal pass through here too, since they follow React's tree. */
export const TapWatcher: DoubleTapGuard['TapWatcher'] = ({children}) => (
  <View
    testID="tap-watcher"
    style={styles.fill}
    onTouchEndCapture={({nativeEvent: {pageX, pageY}}) => noteTap({x: pageX, y: pageY})}
    onStartShouldSetResponderCapture={({nativeEvent: {pageX, pageY}}) =>
      isShielded({x: pageX, y: pageY})
    }
  >
    {children}
  </View>
);

export const shieldLastTap: DoubleTapGuard['shieldLastTap'] = () => {
  const tap = recentTap();
  if (tap) raiseShield(tap);
};

const styles = StyleSheet.create({fill: {flex: 1}});
