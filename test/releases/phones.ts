/** What one phone had stored, and what its owner must find there after an update. */
export interface SavedPhone {
  userId: string;
  hasProfile: boolean;
  /** The contents of AsyncStorage's `state` database. */
  storage: Record<string, string>;
  /** The keychain's passwords, by service. */
  keychain: Record<string, string>;
  language: string;
  screens: {path: string | null; shown: string[]; typed: string[]}[];
}
