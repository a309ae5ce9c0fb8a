import {useState, type ReactNode} from 'react';
import {REJECTION_REASONS} from '#contract/catalogue/ids';
import {
  liftSuspension,
  restoreMember,
  restoreMemberPhoto,
  takeDownMemberPhoto,
  suspendMember,
  takeDownMember,
} from '#contract/moderation/members';
import type {MemberFile} from '#contract/moderation/views';
import {SUSPENSION_REASONS} from '#contract/moderation/reasons';
import {Button, Row, useConfirm, useToast} from '../../../components';
import {useOnline, useTexts} from '../../../hooks';
import {call} from '../../../services/http';
import {isApproved} from '../case/PhotoChoice';
import {ReasonSheet} from '../ReasonSheet';

const UNDOING = {lift: liftSuspension, restore: restoreMember};

export function StandingActions({userId, displayName, standing, photos}: MemberFile): ReactNode {
  const t = useTexts('moderationMember');
  const deskTexts = useTexts('moderation');
  const confirm = useConfirm();
  const toast = useToast();
  const look = {compact: true, variant: 'secondary', disabled: !useOnline()} as const;
  const [asking, setAsking] = useState<'suspend' | 'take_down' | 'take_down_photo'>();
  const onClose = () => setAsking(undefined);
  const params = {userId};

  async function undo(change: keyof typeof UNDOING) {
    if (!(await confirm({title: t(`${change}Question`), confirmLabel: t(change)}))) return;
    const {error} = await call(UNDOING[change], {params});
    if (error) toast(error.message);
  }

  async function restorePhoto(photoId: string, confirmLabel: string) {
    if (!(await confirm({title: t('restorePhotoQuestion'), confirmLabel}))) return;
    const {error} = await call(restoreMemberPhoto, {params: {userId, photoId}});
    if (error) toast(error.message);
  }

  return (
    <Row wrap>
      {photos.map(({id, reviewStatus}, index) => {
        const label = t('restorePhoto', {number: index + 1});
        return (
          reviewStatus === 'rejected' && (
            <Button key={id} {...look} label={label} onPress={() => restorePhoto(id, label)} />
          )
        );
      })}
      {photos.some(isApproved) && (
        <Button
          {...look}
          label={deskTexts('take_down_photo')}
          onPress={() => setAsking('take_down_photo')}
        />
      )}
      {standing === 'approved' && (
        <Button {...look} label={deskTexts('take_down')} onPress={() => setAsking('take_down')} />
      )}
      {standing === 'taken_down' && (
        <Button {...look} label={t('restore')} onPress={() => undo('restore')} />
      )}
      {standing === 'suspended' ? (
        <Button {...look} label={t('lift')} onPress={() => undo('lift')} />
      ) : (
        <Button
          {...look}
          variant="danger"
          label={deskTexts('suspend')}
          onPress={() => setAsking('suspend')}
        />
      )}
      {asking === 'suspend' && (
        <ReasonSheet
          action={asking}
          aboutId={userId}
          name={displayName}
          reasons={SUSPENSION_REASONS}
          onClose={onClose}
          onSubmit={async body => (await call(suspendMember, {params, body})).error}
        />
      )}
      {asking === 'take_down' && (
        <ReasonSheet
          action={asking}
          aboutId={userId}
          name={displayName}
          reasons={REJECTION_REASONS}
          onClose={onClose}
          onSubmit={async body => (await call(takeDownMember, {params, body})).error}
        />
      )}
      {asking === 'take_down_photo' && (
        <ReasonSheet
          action={asking}
          aboutId={userId}
          name={displayName}
          photos={photos}
          reasons={REJECTION_REASONS}
          onClose={onClose}
          onSubmit={async ({photoId, ...body}) =>
            (await call(takeDownMemberPhoto, {params: {userId, photoId: photoId!}, body})).error
          }
        />
      )}
    </Row>
  );
}
