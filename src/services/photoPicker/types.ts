export type PhotoSource = 'library' | 'camera';

export interface PickedPhoto {
  /** Shows the photo while it uploads. */
  uri: string;
  /** What this platform's `FormData` takes as a file. */
  file: Blob | {uri: string; name: string; type: string};
}

export type PickResult =
  /** `incomplete`: some of the chosen photos could not be loaded. */
  | {status: 'picked'; photos: PickedPhoto[]; incomplete?: boolean}
  | {status: 'cancelled' | 'denied' | 'unavailable'};

/** The camera gives one photo; the library gives up to `limit`, which is 1 unless set. */
export type PickPhotos = (source: PhotoSource, options?: {limit?: number}) => Promise<PickResult>;

export interface Forgetting {
  /** Erases the app's copy, once it is uploaded or no longer wanted. */
  forgetPicked(photo: {uri: string}): void;
  forgetAllPicked(): void;
}

export interface Keeping {
  /** Has the app's copy outlive a restart, until it is forgotten. */
  keepPicked(photo: PickedPhoto): void;
  /** The photo that was picked under this address. Null if the system has erased it since. */
  recallPicked(uri: string): Promise<PickedPhoto | null>;
}
