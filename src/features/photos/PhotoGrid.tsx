import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import {useEffect, useRef, useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {REJECTION_LABELS} from '#contract/catalogue/labels';
import {photoErrors} from '#contract/photos/endpoints';
import {PHOTO_COUNT} from '#contract/profile/limits';
import {
  Banner,
  Button,
  Field,
  FieldError,
  Row,
  useActionSheet,
  useCommonTexts,
  useConfirm,
  type Binding,
} from '../../components';
import {useSay, useSettingsAction} from '../../hooks';
import {pickPhotos, type PhotoSource} from '../../services/photoPicker';
import {useTexts} from './texts';
import {EmptyTile, PhotoTile, TileGrid, UploadTile, type GridPhoto} from './tiles';
import type {Upload, Uploads} from './useUploads';

interface PickerProblem {
  source: PhotoSource;
  status: 'denied' | 'unavailable';
}

function PickerNotice({source, status}: PickerProblem) {
  const t = useTexts();
  const action = useSettingsAction();
  if (status === 'unavailable') return <FieldError message={t(`${source}Unavailable`)} />;

  return (
    <Banner tone="danger" title={t(`${source}Denied`)} message={t('deniedHint')} action={action} />
  );
}

function UploadFailure({
  upload: {error},
  number,
  onRetry,
}: {
  upload: Upload;
  number: number;
  onRetry: () => void;
}) {
  const t = useTexts();
  const common = useCommonTexts();
  if (!error) return null;
  // Sending the same file again helps only when the file was not the problem.
  const action = error.code in photoErrors ? undefined : {label: common('retry'), onPress: onRetry};
  return (
    <Banner tone="danger" title={t('notSent', {number})} message={error.message} action={action} />
  );
}

function usePhotoMenu(photos: GridPhoto[], onChange: (photos: GridPhoto[]) => void) {
  const t = useTexts();
  const showMenu = useActionSheet();
  const confirm = useConfirm();
  // An upload may finish while the menu is open.
  const latest = useRef(photos);
  useEffect(() => void (latest.current = photos), [photos]);

  return (photo: GridPhoto, index: number) => {
    const others = () => latest.current.filter(other => other.id !== photo.id);
    const move = (label: string, to: number) => ({
      label,
      onPress: () => onChange([...others().slice(0, to), photo, ...others().slice(to)]),
    });
    async function remove() {
      if (await confirm({title: t('removeTitle'), confirmLabel: t('remove'), destructive: true}))
        onChange(others());
    }
    showMenu({
      title: t('photo', {number: index + 1}),
      actions: [
        ...(index > 0 ? [move(t('makeMain'), 0)] : []),
        ...(index > 1 ? [move(t('moveEarlier'), index - 1)] : []),
        ...(index < photos.length - 1 ? [move(t('moveLater'), index + 1)] : []),
        {label: t('remove'), onPress: remove, destructive: true},
      ],
    });
  };
}

export function PhotoGrid({
  value: photos,
  onChange,
  error,
  uploads,
}: Binding<GridPhoto[]> & {uploads: Uploads}): ReactNode {
  const t = useTexts();
  const say = useSay();
  const openMenu = usePhotoMenu(photos, onChange);
  const [problem, setProblem] = useState<PickerProblem | null>(null);
  const room = Math.max(0, PHOTO_COUNT.max - photos.length - uploads.items.length);
  const numbered = uploads.items.map((upload, index) => ({
    upload,
    number: photos.length + index + 1,
  }));

  async function pick(source: PhotoSource) {
    setProblem(null);
    const result = await pickPhotos(source, {limit: room});
    if (result.status === 'picked') result.photos.slice(0, room).forEach(uploads.send);
    else if (result.status !== 'cancelled') setProblem({source, status: result.status});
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
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            number={index + 1}
            onPress={() => openMenu(photo, index)}
          />
        ))}
        {numbered.map(item => (
          <UploadTile key={item.number} {...item} onDrop={() => uploads.drop(item.upload)} />
        ))}
        {Array.from({length: room}, (_, index) => (
          <EmptyTile key={`empty${index}`} onPress={() => pick('library')} />
        ))}
      </TileGrid>
      {photos.map(
        ({id, rejectReason}, index) =>
          rejectReason && (
            <FieldError
              key={id}
              message={t('rejectedBecause', {
                number: index + 1,
                reason: say(REJECTION_LABELS[rejectReason]).toLowerCase(),
              })}
            />
          ),
      )}
      {numbered.map(item => (
        <UploadFailure
          key={item.number}
          {...item}
          onRetry={() => uploads.send(item.upload.picked)}
        />
      ))}
      {problem && <PickerNotice {...problem} />}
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
