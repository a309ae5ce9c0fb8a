import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import {useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {PHOTO_COUNT} from '#contract/profile/limits';
import {Button, Field, FieldError, Row, type Binding} from '../../components';
import {useSay, useTexts} from '../../hooks';
import {pickPhotos, type PhotoSource} from '../../services/photoPicker';
import {PickerBanner, UploadFailure, type PickerProblem} from './banners';
import {CropSheet} from './CropSheet';
import {isUnsent, type PhotoSlot} from './slots';
import {EmptyTile, PhotoTile, TileGrid, UploadTile} from './tiles';
import {usePhotoMenu} from './usePhotoMenu';
import type {Uploads} from './useUploads';

export function PhotoGrid({
  value: photos,
  onChange,
  error,
  uploads,
}: Binding<PhotoSlot[]> & {uploads: Uploads}): ReactNode {
  const t = useTexts('photos');
  const say = useSay();
  const [croppingId, setCroppingId] = useState<string>();
  const cropping = photos.find(({id}) => id === croppingId);
  const openMenu = usePhotoMenu(photos, onChange, setCroppingId);
  const [problem, setProblem] = useState<PickerProblem | null>(null);
  const room = Math.max(0, PHOTO_COUNT.max - photos.length);

  async function pick(source: PhotoSource) {
    setProblem(null);
    const result = await pickPhotos(source, {limit: room});
    if (result.status === 'cancelled') return;
    if (result.status !== 'picked') return setProblem({source, status: result.status});
    uploads.add(result.photos);
    if (result.incomplete) setProblem({source, status: 'unavailable'});
  }

  const button = {compact: true, variant: 'secondary', style: styles.button} as const;
  return (
    <Field
      label={t('photos')}
      aside={t('count', {chosen: photos.length, max: PHOTO_COUNT.max})}
      hint={t('hint')}
      error={error}
    >
      <TileGrid>
        {photos.map((photo, index) =>
          isUnsent(photo) ? (
            <UploadTile
              key={photo.id}
              upload={uploads.of(photo.id)}
              number={index + 1}
              onDrop={() => uploads.drop(photo.id)}
            />
          ) : (
            <PhotoTile
              key={photo.id}
              photo={photo}
              number={index + 1}
              onPress={() => openMenu(photo, index)}
            />
          ),
        )}
        {Array.from({length: room}, (_, index) => (
          <EmptyTile key={`empty${index}`} onPress={() => pick('library')} />
        ))}
      </TileGrid>
      {photos.map((photo, index) =>
        isUnsent(photo) ? (
          <UploadFailure
            key={photo.id}
            upload={uploads.of(photo.id)}
            number={index + 1}
            onRetry={() => uploads.retry(photo.id)}
          />
        ) : (
          photo.rejectReason && (
            <FieldError
              key={photo.id}
              message={t('rejectedBecause', {
                number: index + 1,
                reason: say(`moderation:decisionReason.${photo.rejectReason}`).toLowerCase(),
              })}
            />
          )
        ),
      )}
      {cropping && !isUnsent(cropping) && (
        <CropSheet
          photo={cropping}
          onCropped={uploads.showCropped}
          onClose={() => setCroppingId(undefined)}
        />
      )}
      {problem && <PickerBanner {...problem} />}
      {room > 0 && (
        <Row wrap style={styles.buttons}>
          <Button
            {...button}
            icon={Images}
            label={t('fromLibrary')}
            onPress={() => pick('library')}
          />
          <Button
            {...button}
            icon={Camera}
            label={t('fromCamera')}
            onPress={() => pick('camera')}
          />
        </Row>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({buttons: {marginVertical: 4}, button: {flexGrow: 1}});
