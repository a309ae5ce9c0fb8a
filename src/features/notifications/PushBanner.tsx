import Bell from 'lucide-react-native/icons/bell';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  COLUMN_WIDTH,
  Icon,
  IconButton,
  makeStyles,
  radius,
  space,
  Text,
  Touchable,
} from '../../components';
import {useAnnouncement, useTexts} from '../../hooks';

interface Props {
  text: string;
  onOpen: () => void;
  onDismiss: () => void;
}

export function PushBanner({text, onOpen, onDismiss}: Props): ReactNode {
  const t = useTexts('notifications');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(text);
  return (
    <View style={[styles.area, {top: insets.top + space.sm}]}>
      <View style={styles.banner}>
        <Touchable onPress={onOpen} style={styles.main}>
          <Icon icon={Bell} color="background" />
          <Text variant="label" color="background" style={styles.text}>
            {text}
          </Text>
        </Touchable>
        <IconButton icon={X} color="background" label={t('dismiss')} onPress={onDismiss} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  area: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  banner: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.text,
  },
  main: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.lg},
  text: {flex: 1},
}));
