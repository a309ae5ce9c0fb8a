import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {MemberDetail} from '#contract/members/endpoints';
import {PHOTO_ASPECT} from '#contract/photos/limits';
import {Column, Photo, radius, space, Text, Touchable} from '../../../components';
import {useTexts} from '../../../hooks';
import {PhotoViewer} from './carousel/PhotoViewer';

export function Caption({text}: {text: string | undefined}): ReactNode {
  return (
    !!text && (
      <Text variant="caption" color="muted">
        {text}
      </Text>
    )
  );
}

interface ProfilePhotoProps {
  photos: MemberDetail['photos'];
  index: number;
  button: ReactNode;
}

/** One photo among the answers. A tap enlarges it. */
export function ProfilePhoto({photos, index, button}: ProfilePhotoProps): ReactNode {
  const t = useTexts('memberDetail');
  const [enlarged, setEnlarged] = useState(false);
  const photo = photos[index]!;
  return (
    <Column gap="sm">
      <View>
        <Touchable
          aria-label={t('openPhoto', {number: index + 1})}
          onPress={() => setEnlarged(true)}
        >
          <Photo photo={photo} size="card" style={styles.photo} />
        </Touchable>
        <View style={styles.button}>{button}</View>
      </View>
      <Caption text={photo.caption} />
      {enlarged && (
        <PhotoViewer photos={photos} startAt={index} onClose={() => setEnlarged(false)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  photo: {width: '100%', aspectRatio: PHOTO_ASPECT, borderRadius: radius.card},
  button: {position: 'absolute', left: space.md, bottom: space.md},
});
