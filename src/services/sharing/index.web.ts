import type {ShareLink} from './types';

export const shareLink: ShareLink = ({url}) =>
  navigator.clipboard.writeText(url).then(
    () => 'copied',
    () => 'unavailable',
  );
