import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {ShelfStorage} from './types';

export const storage: ShelfStorage = createAsyncStorage('state');
