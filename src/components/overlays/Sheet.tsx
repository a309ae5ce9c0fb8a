import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsWide, useReducedMotion, useTexts} from '../../hooks';
import {IconButton} from '../Button';
import {Footer} from '../Footer';
import {Row} from '../layout';
import {AboveKeyboard} from '../platform';
import {ScrollArea} from '../ScrollArea';
import {Text} from '../Text';
import {COLUMN_WIDTH, makeStyles, space} from '../theme';
import {Overlay} from './Overlay';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** A panel over the bottom of a phone, or a centred dialog. The backdrop, Escape and Android's back close it. */
export function Sheet({visible, title, onClose, footer, children}: SheetProps): ReactNode {
  const t = useTexts('common');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const reducedMotion = useReducedMotion();
  const wide = useIsWide();
  return (
    <Overlay
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={reducedMotion ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <AboveKeyboard>
        {/* A browser focuses the first thing that it can, which must not be the hidden backdrop. */}
        <View
          tabIndex={-1}
          style={[styles.backdrop, wide && styles.centring, {paddingTop: insets.top + space.xl}]}
        >
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          <View
            onAccessibilityEscape={onClose}
            style={[styles.sheet, wide ? styles.dialog : {paddingBottom: insets.bottom}]}
          >
            <Row style={styles.header}>
              <Text variant="name" level={2} style={styles.title}>
                {title}
              </Text>
              <IconButton icon={X} label={t('close')} onPress={onClose} />
            </Row>
            <ScrollArea contentContainerStyle={styles.content}>{children}</ScrollArea>
            <Footer>{footer}</Footer>
          </View>
        </View>
      </AboveKeyboard>
    </Overlay>
  );
}

const useStyles = makeStyles(colors => ({
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: colors.scrim,
    outlineWidth: 0,
  },
  sheet: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: space.xl,
    borderTopRightRadius: space.xl,
    backgroundColor: colors.background,
  },
  centring: {justifyContent: 'center', paddingBottom: space.xl},
  dialog: {borderRadius: space.xl},
  header: {paddingLeft: space.edge, paddingRight: space.sm, paddingVertical: space.md},
  title: {flex: 1},
  content: {paddingHorizontal: space.edge, paddingBottom: space.edge, gap: space.edge},
}));
