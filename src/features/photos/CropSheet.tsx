import {useState, type ReactNode} from 'react';
import {CENTRED, CROP_POSITION, CROP_ZOOM} from '#contract/photos/crop';
import {cropPhoto} from '#contract/photos/endpoints';
import type {PhotoView} from '#contract/photos/views';
import {Button, FormError, Sheet, Slider, Text} from '../../components';
import {useMutation, useOnline, useTexts} from '../../hooks';
import {CropFrame} from './CropFrame';

const SLIDERS = [
  {name: 'zoom', range: CROP_ZOOM},
  {name: 'x', range: CROP_POSITION},
  {name: 'y', range: CROP_POSITION},
] as const;

interface CropSheetProps {
  photo: PhotoView;
  onCropped: (photo: PhotoView) => void;
  onClose: () => void;
}

/** The sliders do all that dragging does, for a keyboard or a screen reader. */
export function CropSheet({photo, onCropped, onClose}: CropSheetProps): ReactNode {
  const t = useTexts('photos');
  const online = useOnline();
  const saving = useMutation(cropPhoto);
  const [crop, setCrop] = useState(photo.crop ?? CENTRED);
  const [refusal, setRefusal] = useState<string>();

  async function save() {
    const {data, error} = await saving.run({params: {id: photo.id}, body: crop});
    if (error) return setRefusal(error.message);
    onCropped(data);
    onClose();
  }

  return (
    <Sheet
      visible
      title={t('crop.title')}
      onClose={onClose}
      footer={
        <>
          <FormError form={{status: refusal}} />
          <Button
            label={t('crop.save')}
            busy={saving.isRunning}
            disabled={!online}
            onPress={save}
          />
        </>
      }
    >
      <CropFrame photo={photo} crop={crop} onChange={setCrop} />
      <Text variant="caption" color="muted" center>
        {t('crop.hint')}
      </Text>
      {SLIDERS.map(({name, range}) => (
        <Slider
          key={name}
          label={t(`crop.${name}`)}
          {...range}
          step={5}
          describe={percent => `${percent}%`}
          value={crop[name]}
          onChange={value => setCrop(current => ({...current, [name]: value}))}
        />
      ))}
    </Sheet>
  );
}
