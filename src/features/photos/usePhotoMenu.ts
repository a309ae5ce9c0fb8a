import {useEffect, useRef} from 'react';
import {useActionSheet, useConfirm} from '../../components';
import {useTexts} from '../../hooks';
import type {PhotoSlot} from './slots';

/** Returns what opens the menu that crops, moves or removes a photo. */
export function usePhotoMenu(
  photos: PhotoSlot[],
  onChange: (photos: PhotoSlot[]) => void,
  onCrop: (id: string) => void,
): (photo: PhotoSlot, index: number) => void {
  const t = useTexts('photos');
  const showMenu = useActionSheet();
  const confirm = useConfirm();
  // An upload may finish while the menu is open.
  const latest = useRef(photos);
  useEffect(() => void (latest.current = photos), [photos]);

  return (photo, index) => {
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
        {label: t('crop.title'), onPress: () => onCrop(photo.id)},
        {label: t('remove'), onPress: remove, destructive: true},
      ],
    });
  };
}
