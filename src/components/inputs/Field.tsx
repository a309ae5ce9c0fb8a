import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useCallback, useEffect, useRef, type ReactNode, type RefObject} from 'react';
import {View, type ViewInstance} from 'react-native';
import {useAnnouncement, useSubmitAttempt} from '../../hooks';
import {Icon} from '../Icon';
import {Column, Row} from '../layout';
import {useScrolling} from '../ScrollArea';
import {Text} from '../Text';
import {makeStyles, radius, space, typography} from '../theme';

export interface FieldProps {
  label: string;
  /** Leaves the label to screen readers, where a heading or placeholder says the same. */
  hideLabel?: boolean;
  /** A short remark opposite the label, such as a count. */
  aside?: string;
  hint?: string;
  error?: string;
}

interface FieldErrorProps {
  message: string | undefined;
  /** What the error is about, to be scrolled into sight with it. */
  field?: RefObject<ViewInstance | null>;
}

export function FieldError({message, field}: FieldErrorProps): ReactNode {
  const frame = useRef<ViewInstance>(null);
  const {revealError} = useScrolling();
  useAnnouncement(message);
  const reveal = useCallback(() => {
    if (message) revealError((field ?? frame).current);
  }, [message, field, revealError]);
  useEffect(reveal, [reveal]);
  useSubmitAttempt(reveal);
  if (!message) return null;
  return (
    <View ref={frame} role="alert">
      <Row align="flex-start" style={{gap: 6}}>
        <View style={{paddingTop: 2}}>
          <Icon icon={CircleAlert} size={16} color="danger" />
        </View>
        <Text variant="caption" color="danger" style={{flex: 1}}>
          {message}
        </Text>
      </Row>
    </View>
  );
}

/** The label, hint and error around a control. */
export function Field(props: FieldProps & {children: ReactNode}): ReactNode {
  const {label, hideLabel, aside, hint, error, children} = props;
  const frame = useRef<ViewInstance>(null);
  return (
    <Column gap="sm">
      <View ref={frame} collapsable={false} style={{gap: space.sm}}>
        {!hideLabel && (
          <Row wrap justify="space-between" align="baseline">
            <Text variant="bodyStrong">{label}</Text>
            {!!aside && (
              <Text variant="caption" color="muted">
                {aside}
              </Text>
            )}
          </Row>
        )}
        {children}
        <FieldError message={error} field={frame} />
      </View>
      {!!hint && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

/** The box that text inputs, selects and pickers share. */
export const useBoxStyles = makeStyles(colors => ({
  box: {
    ...typography.body,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
    color: colors.text,
  },
  invalid: {borderColor: colors.danger},
  adornment: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    paddingHorizontal: space.lg,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
}));
