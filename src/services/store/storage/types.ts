/** Where redux-persist keeps each shelf, as JSON of `{slice name: JSON of {version, state}}`. */
export interface ShelfStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}
