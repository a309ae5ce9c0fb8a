import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type {ReactNode} from 'react';
import {useTexts} from '../hooks';
import {IconButton} from './Button';

/** Does what pulling a list down does, for those who cannot pull and in a browser. */
export function RefreshButton({
  list,
}: {
  list: {isRefreshing: boolean; refresh: () => void};
}): ReactNode {
  const t = useTexts('common');
  return (
    <IconButton
      icon={RotateCw}
      color="muted"
      label={t('refresh')}
      disabled={list.isRefreshing}
      onPress={list.refresh}
    />
  );
}
