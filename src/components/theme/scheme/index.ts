import {useColorScheme} from 'react-native';
import type {UseIsDark} from './types';

export const useIsDark: UseIsDark = () => useColorScheme() === 'dark';
