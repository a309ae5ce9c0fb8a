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

interface Files {
  globSync(pattern: string): string[];
  readFileSync(path: string, encoding: 'utf8'): string;
  writeFileSync(path: string, text: string): void;
}

/** Node's types are kept out of the app's project. */
export const files = jest.requireActual<Files>('node:fs');
