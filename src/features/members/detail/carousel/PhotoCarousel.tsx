import {memo, useState, type ReactNode} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import type {LikedPart} from '#contract/likes/views';
import type {PhotoView} from '#contract/photos/views';
import {Photo, space} from '../../../../components';
import {useTexts} from '../../../../hooks';
import {Pager} from './Pager';
import {PhotoViewer} from './PhotoViewer';

/** Fills its parent. Swipe between the photos, or tap one to see all of it. */
export const PhotoCarousel = memo(function PhotoCarousel({
  photos,
  shown,
  onTurn,
  beside,
}: {
  photos: PhotoView[];
  /** Where it starts when it is mounted. */
  shown: number;
  onTurn: (index: number) => void;
  /** A button for the photo that is showing. */
  beside?: (part: LikedPart) => ReactNode;
}): ReactNode {
  const t = useTexts('memberDetail');
  const [startAt] = useState(shown);
  const [enlarged, setEnlarged] = useState<number | null>(null);
  if (photos.length === 0)
    return <Photo photo={null} size="card" label={t('noPhoto')} style={StyleSheet.absoluteFill} />;
  return (
    <>
      <Pager photos={photos} fit="cover" startAt={startAt} onTurn={onTurn}>
        {({slides, index, isMoving}) => (
          <>
            <Pressable
              role="button"
              aria-label={t('enlarge', {number: index + 1, total: photos.length})}
              // With a mouse, letting go after a drag is also a click.
              onPress={() => isMoving || setEnlarged(index)}
              style={StyleSheet.absoluteFill}
            >
              {slides}
            </Pressable>
            {beside && (
              <View style={styles.beside}>{beside({kind: 'photo', photo: photos[index]!})}</View>
            )}
          </>
        )}
      </Pager>
      {enlarged !== null && (
        <PhotoViewer photos={photos} startAt={enlarged} onClose={() => setEnlarged(null)} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  beside: {position: 'absolute', left: space.md, bottom: space.md},
});
