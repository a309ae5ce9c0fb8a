export interface DownloadedFile {
  /** With its extension, which decides the apps that are offered. */
  name: string;
  mediaType: string;
  content: ArrayBuffer | string;
}

export interface Files {
  /** Opens the phone's share sheet, or starts the browser's download. */
  handOverFile(file: DownloadedFile): Promise<void>;
  /** Removes the app's own copy of whatever was handed over. */
  forgetFiles(): void;
}
