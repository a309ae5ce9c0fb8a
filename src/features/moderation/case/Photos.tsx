import {useState, type ReactNode} from 'react';
import type {RejectionReason} from '#contract/catalogue/ids';
import type {PhotoView} from '#contract/photos/views';
import type {OwnPhoto} from '#contract/profile/views';
import {
  Button,
  Column,
  makeStyles,
  Photo,
  radius,
  Row,
  Sheet,
  Text,
  Touchable,
} from '../../../components';
import {useSay, useTexts} from '../../../hooks';
import {useShortcuts} from '../shortcuts';
import {useMustBeSeen} from './sight';

const COLORS = {pending_review: 'notice', approved: 'muted', rejected: 'danger'} as const;

/** The photos that the moderator means to reject, with why. */
export type Verdicts = Record<string, RejectionReason | undefined>;

function Enlarged({photo, label, onClose}: {photo: PhotoView; label: string; onClose: () => void}) {
  const styles = useStyles();
  useShortcuts({}, {inSheet: true});
  return (
    <Sheet visible title={label} onClose={onClose}>
      <Photo photo={photo} size="full" fit="contain" label={label} style={styles.frame} />
    </Sheet>
  );
}

/** One that an approval would leave rejected need not load, so that a broken file cannot block the queue. */
function JudgedPhoto({photo, rejected}: {photo: PhotoView; rejected: boolean}) {
  const styles = useStyles();
  const onSettled = useMustBeSeen(!rejected);
  return (
    <Photo photo={photo} size="full" fit="contain" onSettled={onSettled} style={styles.frame} />
  );
}

interface PhotosProps {
  photos: (PhotoView & Partial<OwnPhoto>)[];
  verdicts?: Verdicts;
  onToggle?: (photoId: string) => void;
}

/** Uncropped and uncovered, because an edge can hold what is wrong with a photo. */
export function Photos({photos, verdicts = {}, onToggle}: PhotosProps): ReactNode {
  const t = useTexts('moderationCase');
  const say = useSay();
  const styles = useStyles();
  const [enlargedId, setEnlargedId] = useState<string>();
  if (photos.length === 0) return null;

  return (
    <Row wrap gap="sm" align="flex-start">
      {photos.map((photo, index) => {
        const number = index + 1;
        const reason = verdicts[photo.id] ?? photo.rejectReason;
        const status = reason ? 'rejected' : photo.reviewStatus;
        return (
          <Column key={photo.id} gap="xs" style={styles.tile}>
            <Touchable aria-label={t('enlarge', {number})} onPress={() => setEnlargedId(photo.id)}>
              <JudgedPhoto photo={photo} rejected={!!onToggle && status === 'rejected'} />
            </Touchable>
            {status && (
              <Text variant="captionStrong" color={COLORS[status]} center>
                {t(status)}
              </Text>
            )}
            {reason && (
              <Text variant="caption" color="danger" center>
                {say(`moderation:decisionReason.${reason}`)}
              </Text>
            )}
            {onToggle && photo.reviewStatus !== 'rejected' && (
              <Button
                compact
                variant="quiet"
                label={t(reason ? 'keepPhoto' : 'rejectPhoto', {number})}
                onPress={() => onToggle(photo.id)}
              />
            )}
            {enlargedId === photo.id && (
              <Enlarged
                photo={photo}
                label={t('photo', {number})}
                onClose={() => setEnlargedId(undefined)}
              />
            )}
          </Column>
        );
      })}
    </Row>
  );
}

const useStyles = makeStyles(colors => ({
  tile: {width: '48%', maxWidth: 220},
  frame: {aspectRatio: 4 / 5, borderRadius: radius.control, backgroundColor: colors.neutralFill},
}));
