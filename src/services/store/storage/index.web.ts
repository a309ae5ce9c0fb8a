import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {KEY_PREFIX} from 'redux-persist';
import {sharedByTabs} from './sharedByTabs';
import type {ShelfStorage} from './types';

const roomy = createAsyncStorage('state');
const immediate = sharedByTabs(localStorage, roomy);

/** Copies of server data are large, and can be read again. What the member made cannot. */
const placeOf = (key: string) => (key === `${KEY_PREFIX}session` ? roomy : immediate);

export const storage: ShelfStorage = {
  getItem: key => placeOf(key).getItem(key),
  setItem: (key, value) => placeOf(key).setItem(key, value),
  removeItem: key => placeOf(key).removeItem(key),
};
