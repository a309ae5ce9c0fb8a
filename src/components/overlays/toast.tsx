import {createContext, use, useCallback, useEffect, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAnnouncement} from '../../hooks';
import {AboveKeyboard} from '../platform';
import {Text} from '../Text';
import {COLUMN_WIDTH, makeStyles, radius, space} from '../theme';

const BASE_MS = 3_000;
const MS_PER_CHARACTER = 50;
const ABOVE_TAB_BAR = 88;

const ToastContext = createContext<(message: string) => void>(() => {});

export function ToastProvider({children}: {children: ReactNode}): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{message: string}>();
  const show = useCallback((message: string) => setToast({message}), []);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      setToast,
      BASE_MS + toast.message.length * MS_PER_CHARACTER,
      undefined,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        <AboveKeyboard>
          <View role="status" style={[styles.area, {marginBottom: insets.bottom + ABOVE_TAB_BAR}]}>
            {toast && (
              <View style={styles.toast}>
                <Text variant="label" color="background">
                  {toast.message}
                </Text>
              </View>
            )}
          </View>
        </AboveKeyboard>
      </View>
    </ToastContext>
  );
}

/** A passing word on how an action went. A form's errors belong beside its fields instead. */
export function useToast(): (message: string) => void {
  return use(ToastContext);
}

const useStyles = makeStyles(colors => ({
  overlay: {pointerEvents: 'none'},
  area: {marginTop: 'auto', marginHorizontal: space.edge, alignItems: 'center'},
  toast: {
    maxWidth: COLUMN_WIDTH,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.text,
  },
}));
