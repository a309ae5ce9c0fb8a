export interface PhotoHold {
  photoId: string;
  /** Whatever needs the files to stay, such as a report. */
  holderId: string;
}

declare module '../../services/database/database.ts' {
  interface Tables {
    photoHolds: PhotoHold;
  }
}
