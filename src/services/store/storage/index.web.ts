import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {sharedByTabs} from './sharedByTabs';
import type {ShelfStorage} from './types';

export const storage: ShelfStorage = sharedByTabs(createAsyncStorage('state'), work =>
  // A page that is not served securely has no locks.
  'locks' in navigator ? navigator.locks.request('state', work) : work(),
);
