import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import {useCallback, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {PhotoView} from '#contract/photos/views';
import {IconButton, Overlay, space} from '../../../../components';
import {useReducedMotion, useTexts} from '../../../../hooks';
import {Pager} from './Pager';
import {Zoom} from './Zoom';

interface PhotoViewerProps {
  photos: PhotoView[];
  startAt: number;
  onClose: () => void;
}

/** Shows each photo whole, over everything else, and zooms into it. */
export function PhotoViewer({photos, startAt, onClose}: PhotoViewerProps): ReactNode {
  const [zoomed, setZoomed] = useState(false);
  const zoomOut = useCallback(() => setZoomed(false), []);
  const t = useTexts('memberDetail');
  const common = useTexts('common');
  const insets = useSafeAreaInsets();
  const animationType = useReducedMotion() ? 'none' : 'fade';
  return (
    <Overlay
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
          <Pager photos={photos} fit="contain" startAt={startAt} locked={zoomed} onTurn={zoomOut}>
            {({slides, frame, index}) => (
              <>
                <View
                  accessible
                  role="img"
                  aria-label={t('photoOf', {number: index + 1, total: photos.length})}
                  style={StyleSheet.absoluteFill}
                >
                  {frame && (
                    <Zoom frame={frame} zoomed={zoomed} onChange={setZoomed}>
                      {slides}
                    </Zoom>
                  )}
                </View>
                <IconButton
                  icon={zoomed ? ZoomOut : ZoomIn}
                  variant="raised"
                  label={t(zoomed ? 'zoomOut' : 'zoomIn')}
                  onPress={() => setZoomed(!zoomed)}
                  style={styles.zoom}
                />
              </>
            )}
          </Pager>
        </View>
      </GestureHandlerRootView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  darkRoom: {flex: 1, backgroundColor: '#000000'},
  close: {position: 'absolute', top: space.md, right: space.md, zIndex: 1},
  zoom: {position: 'absolute', left: space.md, bottom: space.md},
});
