import {Image} from 'expo-image';
import type {ForgetPhotos} from './types';

export const forgetPhotos: ForgetPhotos = () =>
  Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
