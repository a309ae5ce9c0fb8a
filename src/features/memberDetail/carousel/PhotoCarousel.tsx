import X from 'lucide-react-native/icons/x';
import {useState, type ReactNode} from 'react';
import {Modal, StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {PhotoView} from '#contract/photos/views';
import {IconButton, Photo, space, useCommonTexts} from '../../../components';
import {useReducedMotion} from '../../../hooks';
import {useTexts} from '../texts';
import {Pager} from './Pager';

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
      <Pager key={photos[0]!.id} photos={photos} onEnlarge={setEnlarged} />
      {enlarged !== null && (
        <EnlargedPhotos photos={photos} startAt={enlarged} onClose={() => setEnlarged(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  darkRoom: {flex: 1, backgroundColor: '#000000'},
  close: {position: 'absolute', top: space.md, right: space.md, zIndex: 1},
});
