import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactNode} from 'react';
import {ActivityIndicator, View, type ViewStyle} from 'react-native';

import {useAnnouncement, useTexts, type Query} from '../hooks';
import {Button} from './Button';
import {Icon, type Glyph} from './Icon';
import {Column, Row} from './layout';
import {Text} from './Text';
import {makeStyles, radius, space, useColors} from './theme';

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  /** 1 where no screen's title stands above it. */
  level?: 1 | 2;
  /** Says what to do next. */
  message?: string;
  action?: {label: string; onPress: () => unknown; busy?: boolean};
  children?: ReactNode;
}

export function EmptyState(props: EmptyStateProps): ReactNode {
  const {icon, title, level = 2, message, action, children} = props;
  const styles = useStyles();
  return (
    <Column align="center" style={styles.state}>
      <View style={styles.arch}>
        <Icon icon={icon} size={30} color="accent" />
      </View>
      <Text variant="name" level={level} center>
        {title}
      </Text>
      {!!message && (
        <Text color="muted" center>
          {message}
        </Text>
      )}
      {action && <Button variant="secondary" {...action} style={styles.action} />}
      {children}
    </Column>
  );
}

interface ErrorStateProps {
  error: {code: string; message: string};
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({error, onRetry, isRetrying}: ErrorStateProps): ReactNode {
  const t = useTexts('common');
  const action = {label: t('retry'), onPress: onRetry, busy: isRetrying};
  const offline = error.code === 'offline';
  // The screen's own banner announces being offline.
  useAnnouncement(offline ? null : error.message);
  if (error.code === 'not_understood') {
    return <EmptyState icon={CircleArrowUp} title={error.message} action={action} />;
  }
  return offline ? (
    <EmptyState icon={WifiOff} title={t('notSaved')} message={t('notSavedHint')} action={action} />
  ) : (
    <View role="alert">
      <EmptyState icon={CircleAlert} title={t('failed')} message={error.message} action={action} />
    </View>
  );
}

export function Spinner(): ReactNode {
  const t = useTexts('common');
  const colors = useColors();
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      color={colors.accent}
      style={{padding: space.xl}}
    />
  );
}

/** A still block in the shape of what is loading. */
export function Skeleton(shape: ViewStyle): ReactNode {
  return <View style={[useStyles().skeleton, shape]} />;
}

/** Rows with an avatar, cards with a photo, or cards of text alone. */
export type ListShape = 'rows' | 'cards' | 'textCards';

export function ListSkeleton({
  shape = 'rows',
  columns = 1,
}: {
  shape?: ListShape;
  columns?: number;
}): ReactNode {
  const t = useTexts('common');
  const lines = (
    <Column gap="sm" grow={shape === 'rows'}>
      <Skeleton width="45%" height={16} />
      <Skeleton width="75%" height={12} />
    </Column>
  );
  return (
    <Column gap="xl" accessible role="progressbar" aria-label={t('loading')}>
      {shape === 'cards' && (
        <Row gap="lg">
          {Array.from({length: columns}, (_, column) => (
            <Column key={column} grow>
              <Skeleton aspectRatio={1} borderRadius={radius.card} />
              {lines}
            </Column>
          ))}
        </Row>
      )}
      {shape === 'textCards' &&
        [1, 2].map(card => <Skeleton key={card} height={160} borderRadius={radius.card} />)}
      {shape === 'rows' &&
        [1, 2, 3, 4].map(row => (
          <Row key={row} gap="md">
            <Skeleton width={52} height={52} borderRadius={radius.pill} />
            {lines}
          </Row>
        ))}
    </Column>
  );
}

interface LoadedProps<Data> {
  query: Query<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, or else its loading, error or offline state. */
export function Loaded<Data>({
  query,
  skeleton = <Spinner />,
  children,
}: LoadedProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return skeleton;
  return <ErrorState error={query.error} onRetry={query.refetch} isRetrying={query.isFetching} />;
}

const useStyles = makeStyles(colors => ({
  state: {paddingVertical: space.xxl, paddingHorizontal: space.sm},
  arch: {
    width: 72,
    height: 84,
    paddingTop: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    borderTopLeftRadius: 36,
    borderTopRightRadius: 36,
    backgroundColor: colors.accentFill,
  },
  action: {marginTop: space.sm},
  skeleton: {borderRadius: space.sm, backgroundColor: colors.neutralFill},
}));
