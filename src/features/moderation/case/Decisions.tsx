import {useState, type ReactNode} from 'react';
import {REJECTION_REASONS} from '#contract/catalogue/ids';
import {moderationErrors} from '#contract/moderation/errors';
import {approveCase, dismissCase, rejectCase, sanctionCase} from '#contract/moderation/queue';
import type {CaseKind, CaseView} from '#contract/moderation/views';
import {SELFIE_REASONS, SUSPENSION_REASONS, type Reason} from '#contract/moderation/reasons';
import {Button, makeStyles, Row, space} from '../../../components';
import {useOnline, useTexts} from '../../../hooks';
import {call, refresh} from '../../../services/http';
import type {Review} from '../queue/useReview';
import {ReasonSheet, type Grounds} from '../ReasonSheet';
import {KEYS, useShortcuts, useShowsKeys} from '../shortcuts';
import {isApproved} from './PhotoChoice';
import type {Verdicts} from './Photos';
import type {Sight} from './sight';

type Clearing = 'approve' | 'accept' | 'dismiss';
type Adverse = 'reject' | 'refuse' | 'take_down_photo' | 'take_down' | 'suspend';

const AGAINST_MEMBER: [Clearing, ...Adverse[]] = [
  'dismiss',
  'take_down_photo',
  'take_down',
  'suspend',
];
const CHOICES: Record<CaseKind, [Clearing, ...Adverse[]]> = {
  profile: ['approve', 'reject', 'suspend'],
  verification: ['approve', 'reject', 'suspend'],
  appeal: ['accept', 'refuse'],
  report: AGAINST_MEMBER,
  public_report: AGAINST_MEMBER,
  signal: AGAINST_MEMBER,
};
/** Only an ordinary approval is made to look like the expected answer. */
const VARIANTS: Record<string, 'primary' | 'danger'> = {approve: 'primary', suspend: 'danger'};
const KEY_OF = {...KEYS, accept: KEYS.approve, refuse: KEYS.reject};

function reasonsFor(action: Adverse, kind: CaseKind): readonly Reason[] {
  if (action === 'refuse') return [];
  if (action === 'suspend') return SUSPENSION_REASONS;
  return action === 'reject' && kind === 'verification' ? SELFIE_REASONS : REJECTION_REASONS;
}

interface DecisionsProps extends CaseView {
  verdicts: Verdicts;
  review: Review;
  sight: Sight;
}

/** The bar under an item. What clears a member takes one press; what goes against them asks why. */
export function Decisions({
  id,
  details,
  member,
  verdicts,
  review,
  sight,
}: DecisionsProps): ReactNode {
  const t = useTexts('moderation');
  const styles = useStyles();
  const showsKeys = useShowsKeys();
  const locked = !useOnline() || review.claim.status !== 'held' || !sight.seen;
  const [asking, setAsking] = useState<{action: Adverse; reportsSeen?: number}>();
  const [clearing, ...choices] = CHOICES[details.kind];
  const adverse = choices.filter(
    action => action !== 'take_down_photo' || member?.photos.some(isApproved),
  );
  const params = {id};
  const rejectedPhotos = Object.entries(verdicts).flatMap(([photoId, reason]) =>
    reason ? {photoId, reason} : [],
  );
  const reportsSeen = details.kind === 'report' ? details.reports.length : undefined;

  function clear() {
    review.decideAtOnce(member?.displayName ?? t('noName'), () =>
      clearing === 'dismiss'
        ? call(dismissCase, {params, body: {reportsSeen}})
        : call(approveCase, {params, body: {rejectedPhotos}}),
    );
  }

  async function decideAgainst({reason, note, photoId}: Grounds<Reason>) {
    // The count from before the sheet covered the item.
    const {action, reportsSeen} = asking!;
    const error = await review.decide(() =>
      action === 'reject' || action === 'refuse'
        ? call(rejectCase, {params, body: {reason: reason ?? undefined, note, rejectedPhotos}})
        : call(sanctionCase, {
            params,
            body: {action, reason, note, photoId, reportsSeen, userId: member?.userId},
          }),
    );
    if (error?.code === moderationErrors.new_reports.code) refresh('records');
    return error;
  }

  const without = rejectedPhotos.length;
  const buttons = [
    {
      action: clearing,
      label: without ? t('approveWithout', {count: without}) : t(clearing),
      onPress: clear,
      // Approving and accepting may publish a photo.
      disabled: locked || (sight.incomplete && clearing !== 'dismiss'),
    },
    ...adverse.map(action => ({
      action,
      label: t(action),
      onPress: () => setAsking({action, reportsSeen}),
      disabled: locked || !member,
    })),
  ];
  useShortcuts(
    Object.fromEntries(
      buttons
        .filter(button => !button.disabled)
        .map(({action, onPress}) => [KEY_OF[action], onPress]),
    ),
  );

  return (
    <Row wrap style={styles.bar}>
      {buttons.map(({action, label, ...button}) => (
        <Button
          key={action}
          {...button}
          compact={!showsKeys}
          aria-label={label}
          label={showsKeys ? `${label} (${KEY_OF[action].toUpperCase()})` : label}
          variant={VARIANTS[action] ?? 'secondary'}
          style={showsKeys ? styles.roomy : styles.shared}
        />
      ))}
      {asking && (
        <ReasonSheet
          action={asking.action}
          aboutId={id}
          photos={asking.action === 'take_down_photo' ? member?.photos : undefined}
          name={member?.displayName}
          reasons={reasonsFor(asking.action, details.kind)}
          onSubmit={decideAgainst}
          onClose={() => setAsking(undefined)}
        />
      )}
    </Row>
  );
}

const useStyles = makeStyles(colors => ({
  bar: {
    paddingHorizontal: space.edge,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  shared: {flexGrow: 1},
  roomy: {minWidth: 160},
}));
