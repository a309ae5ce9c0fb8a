import {Share} from 'react-native';
import type {ShareLink} from './types';

export const shareLink: ShareLink = async ({url, message}) => {
  try {
    // Android ignores a separate `url`.
    const {action} = await Share.share({message: `${message}\n${url}`});
    return action === Share.dismissedAction ? 'cancelled' : 'shared';
  } catch {
    return 'unavailable';
  }
};
