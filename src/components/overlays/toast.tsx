import {createContext, use, useCallback, useEffect, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAnnouncement} from '../../hooks';
import {AboveKeyboard} from '../platform';
import {Text} from '../Text';
import {COLUMN_WIDTH, makeStyles, radius, space, TOUCH_TARGET} from '../theme';
import {Touchable} from '../Touchable';

const BASE_MS = 3_000;
const BASE_MS_WITH_ACTION = 6_000;
const MS_PER_CHARACTER = 50;
const ABOVE_TAB_BAR = 88;
/** An action must not land on a footer's buttons. */
const ABOVE_FOOTER = 132;

interface ToastAction {
  label: string;
  onPress: () => unknown;
}
type ShowToast = (message: string, action?: ToastAction) => void;

const ToastContext = createContext<ShowToast>(() => {});

export function ToastProvider({children}: {children: ReactNode}): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{message: string; action?: ToastAction}>();
  const show = useCallback<ShowToast>((message, action) => setToast({message, action}), []);
  const lift = toast?.action ? ABOVE_FOOTER : ABOVE_TAB_BAR;
  useAnnouncement(toast?.message);

  function act({onPress}: ToastAction) {
    setToast(undefined);
    onPress();
  }

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      setToast,
      (toast.action ? BASE_MS_WITH_ACTION : BASE_MS) + toast.message.length * MS_PER_CHARACTER,
      undefined,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        <AboveKeyboard>
          <View role="status" style={[styles.area, {marginBottom: insets.bottom + lift}]}>
            {toast && (
              <View style={styles.toast}>
                <Text variant="label" color="background" style={styles.message}>
                  {toast.message}
                </Text>
                {toast.action && (
                  <Touchable style={styles.action} onPress={() => act(toast.action!)}>
                    <Text variant="bodyStrong" color="background">
                      {toast.action.label}
                    </Text>
                  </Touchable>
                )}
              </View>
            )}
          </View>
        </AboveKeyboard>
      </View>
    </ToastContext>
  );
}

/** A passing word on how an action went. A form's errors belong beside its fields instead. */
export function useToast(): ShowToast {
  return use(ToastContext);
}

const useStyles = makeStyles(colors => ({
  // Only an action takes presses, so that a toast is never in the way.
  overlay: {pointerEvents: 'box-none'},
  message: {flexShrink: 1, pointerEvents: 'none'},
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
    marginVertical: -space.md,
  },
  area: {
    marginTop: 'auto',
    marginHorizontal: space.edge,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    pointerEvents: 'box-none',
    maxWidth: COLUMN_WIDTH,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.text,
  },
}));
