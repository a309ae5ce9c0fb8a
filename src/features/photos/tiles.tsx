import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {PHOTO_ASPECT} from '#contract/photos/limits';
import {
  Icon,
  IconButton,
  makeStyles,
  Photo,
  ProgressBar,
  radius,
  space,
  Text,
  Touchable,
} from '../../components';
import {useTexts} from '../../hooks';
import {useMe} from '../auth';
import type {GridPhoto} from './slots';
import type {Upload} from './useUploads';

/** Three to a row. */
export function TileGrid({children}: {children: ReactNode}): ReactNode {
  return <View style={useStyles().grid}>{children}</View>;
}

function Cell({children}: {children: ReactNode}) {
  return <View style={useStyles().cell}>{children}</View>;
}

interface PhotoTileProps {
  photo: GridPhoto;
  number: number;
  onPress?: () => void;
}

/** A new photo is reviewed with its profile, so while that stands rejected, nobody is looking. */
function useStatus({reviewStatus}: GridPhoto) {
  const inQueue = useMe().profile?.reviewStatus === 'pending_review';
  if (reviewStatus === 'approved') return undefined;
  return reviewStatus === 'pending_review' && !inQueue ? 'notShown' : reviewStatus;
}

export function PhotoTile({photo, number, onPress}: PhotoTileProps): ReactNode {
  const t = useTexts('photos');
  const styles = useStyles();
  const status = useStatus(photo);
  const label = [t('photo', {number}), number === 1 && t('main'), status && t(status)]
    .filter(Boolean)
    .join(', ');
  const content = (
    <>
      <Photo photo={photo} size="card" style={StyleSheet.absoluteFill} />
      {status && (
        <View style={[styles.mark, styles[status]]}>
          {status === 'rejected' ? (
            <Icon icon={CircleAlert} size={16} color="danger" />
          ) : (
            <Icon icon={status === 'notShown' ? EyeOff : Hourglass} size={16} color="notice" />
          )}
        </View>
      )}
      {onPress && (
        <View style={[styles.mark, styles.menu]}>
          <Icon icon={Ellipsis} size={16} />
        </View>
      )}
      {number === 1 && (
        <Text aria-hidden variant="mark" color="accent" style={styles.main}>
          {t('main')}
        </Text>
      )}
    </>
  );
  return (
    <Cell>
      {onPress ? (
        <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
          {content}
        </Touchable>
      ) : (
        <View accessible role="img" aria-label={label} style={styles.tile}>
          {content}
        </View>
      )}
    </Cell>
  );
}

/** An empty bar would not look like one. */
const JUST_STARTED = 0.08;

interface UploadTileProps {
  upload: Upload;
  number: number;
  onDrop: () => void;
}

export function UploadTile({upload, number, onDrop}: UploadTileProps): ReactNode {
  const t = useTexts('photos');
  const styles = useStyles();
  return (
    <Cell>
      <View style={[styles.tile, upload.error && styles.failed]}>
        {!!upload.uri && (
          <Image
            aria-hidden
            source={{uri: upload.uri}}
            style={[StyleSheet.absoluteFill, styles.faded]}
          />
        )}
        {upload.error ? (
          <Icon icon={CircleAlert} size={28} color="danger" />
        ) : (
          <View style={styles.progress}>
            <ProgressBar
              share={Math.max(upload.progress, JUST_STARTED)}
              label={t('uploading', {number})}
            />
          </View>
        )}
        <IconButton
          icon={X}
          label={t('cancelUpload', {number})}
          onPress={onDrop}
          style={styles.corner}
        />
      </View>
    </Cell>
  );
}

/** A shortcut for fingers. Screen readers and keyboards use the labelled buttons below the grid. */
export function EmptyTile({onPress}: {onPress: () => void}): ReactNode {
  const styles = useStyles();
  return (
    <Cell>
      <Touchable aria-hidden tabIndex={-1} onPress={onPress} style={[styles.tile, styles.empty]}>
        <Icon icon={Plus} color="muted" />
      </Touchable>
    </Cell>
  );
}

const INSET = 6;

const useStyles = makeStyles(colors => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs},
  cell: {width: '33.33%', padding: space.xs},
  tile: {
    aspectRatio: PHOTO_ASPECT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    overflow: 'hidden',
    backgroundColor: colors.neutralFill,
  },
  empty: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  failed: {backgroundColor: colors.dangerFill},
  faded: {opacity: 0.3},
  progress: {
    position: 'absolute',
    left: INSET,
    right: INSET,
    bottom: INSET,
    padding: INSET,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  corner: {position: 'absolute', top: 0, right: 0},
  mark: {position: 'absolute', top: INSET, padding: INSET, borderRadius: radius.pill},
  menu: {right: INSET, backgroundColor: colors.surface},
  pending_review: {left: INSET, backgroundColor: colors.noticeFill},
  notShown: {left: INSET, backgroundColor: colors.noticeFill},
  rejected: {left: INSET, backgroundColor: colors.dangerFill},
  main: {
    position: 'absolute',
    left: INSET,
    bottom: INSET,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.control,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
}));
