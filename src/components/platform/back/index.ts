import {BackHandler} from 'react-native';
import type {InterceptBack} from './types';

export const interceptBack: InterceptBack = onBack => {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
};
