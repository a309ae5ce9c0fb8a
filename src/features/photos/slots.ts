import type {PhotoView} from '#contract/photos/views';
import type {OwnPhoto} from '#contract/profile/views';

/** A photo that was only just uploaded has no review status yet. */
export type GridPhoto = PhotoView & Partial<OwnPhoto>;

/** Holds the place of a photo that only this device has. Its id is the address of the picked file. */
interface UnsentPhoto {
  id: string;
  unsent: true;
}

export type PhotoSlot = GridPhoto | UnsentPhoto;

export const isUnsent = (slot: PhotoSlot): slot is UnsentPhoto => 'unsent' in slot;
