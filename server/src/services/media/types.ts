/** Private files by key, which is a relative path. Only the server ever reads them. */
export interface MediaStore {
  put(key: string, bytes: Uint8Array): Promise<void>;
  /** Null when there is no such file. */
  get(key: string): Promise<Buffer | null>;
  /** Succeeds when the file is already gone, so a job can repeat it. */
  remove(key: string): Promise<void>;
  /** Every key, or those in a folder such as `photos/`, in no particular order. */
  keys(folder?: string): AsyncIterable<string>;
  close(): Promise<void>;
}
