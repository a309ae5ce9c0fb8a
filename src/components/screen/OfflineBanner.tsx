import {useIsFocused} from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactNode} from 'react';
import {useAnnouncement, useOnline, useTexts} from '../../hooks';
import {Icon} from '../Icon';
import {Row} from '../layout';
import {Text} from '../Text';
import {makeStyles, space} from '../theme';

export function OfflineBanner(): ReactNode {
  const t = useTexts('common');
  const styles = useStyles();
  const focused = useIsFocused();
  const shown = !useOnline() && focused;
  useAnnouncement(shown ? t('offline') : null);
  if (!shown) return null;
  return (
    <Row role="alert" wrap justify="center" style={styles.banner}>
      <Icon icon={WifiOff} size={16} color="background" />
      <Text variant="captionStrong" color="background">
        {t('offline')}
      </Text>
      <Text variant="caption" color="background" center>
        {t('offlineHint')}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(colors => ({
  banner: {
    paddingHorizontal: space.md,
    paddingVertical: 6,
    rowGap: 0,
    backgroundColor: colors.text,
  },
}));
