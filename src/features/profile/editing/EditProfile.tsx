import {Fragment, useEffect, type ReactNode} from 'react';
import {LIFE_PLAN_FIELDS, VIEW_FIELDS} from '#contract/catalogue/ids';
import {bind, Divider, Screen, Text, useDiscardGuard} from '../../../components';
import {useNavigate, useTexts} from '../../../hooks';
import {PhotoGrid} from '../../photos';
import {ReviewBanner} from '../ReviewBanner';
import {useProfile} from '../../auth';
import {
  AboutFields,
  AnswerFields,
  BioField,
  ConsentField,
  SeekingFields,
  TasteFields,
} from '../form/fields';
import {CaptionFields} from '../form/CaptionFields';
import {FactFields} from '../form/FactFields';
import {needsConsent} from '../form/rules';
import type {DraftForm} from '../form/useDraftForm';
import {PromptFields} from '../form/PromptFields';
import {SubmitBar} from '../form/SubmitBar';
import {PARTS, type ProfilePart} from './parts';
import {PhotoWarnings} from './PhotoWarnings';
import {useEditForm} from './useEditForm';

function PartFields({part, form, uploads}: DraftForm & {part: ProfilePart}): ReactNode {
  switch (part) {
    case 'photos':
      return (
        <>
          <PhotoGrid uploads={uploads} {...bind(form, 'photos')} />
          <PhotoWarnings photos={form.values.photos} />
          <CaptionFields form={form} />
        </>
      );
    case 'about':
      return <AboutFields form={form} />;
    case 'facts':
      return <FactFields form={form} />;
    case 'story':
      return <BioField form={form} />;
    case 'tastes':
      return <TasteFields form={form} />;
    case 'seeking':
      return <SeekingFields form={form} />;
    case 'views':
      return <AnswerFields form={form} fields={VIEW_FIELDS} />;
    case 'plans':
      return <AnswerFields form={form} fields={LIFE_PLAN_FIELDS} />;
    case 'prompts':
      return <PromptFields form={form} />;
  }
}

/** One part of the profile, or all of it. */
export function EditProfile({part}: {part?: ProfilePart}): ReactNode {
  const t = useTexts('profileEditing');
  const common = useTexts('common');
  const {back} = useNavigate();
  const profile = useProfile();
  // Whoever is thinking about their plans is invited to put them into words too.
  const parts = PARTS.filter(name => name === part || (part === 'plans' && name === 'prompts'));
  const {form, uploads, saved} = useEditForm(part);

  useDiscardGuard(form.dirty && !saved);
  // Only once the guard is down, or it would ask about what has just been saved.
  useEffect(() => void (saved && back()), [saved, back]);

  return (
    <Screen
      title={t(parts[0] ?? 'editAll')}
      footer={<SubmitBar form={form} uploads={uploads} label={common('save')} />}
    >
      {profile.reviewStatus === 'rejected' && <ReviewBanner withoutAction />}
      {(parts.length > 0 ? parts : PARTS).map((name, index) => (
        <Fragment key={name}>
          {index > 0 && <Divider />}
          <PartFields part={name} form={form} uploads={uploads} />
        </Fragment>
      ))}
      {!form.initialValues.consent && needsConsent(form.values) && <ConsentField form={form} />}
      <Text variant="caption" color="muted">
        {t(
          profile.reviewStatus === 'rejected'
            ? 'resubmitNote'
            : profile.approved
              ? 'reviewNote'
              : 'firstReviewNote',
        )}
      </Text>
    </Screen>
  );
}
