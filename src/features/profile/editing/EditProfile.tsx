import {Fragment, useEffect, useState, type ReactNode} from 'react';
import {LIFE_PLAN_FIELDS, VIEW_FIELDS} from '#contract/catalogue/ids';
import {bind, Divider, Screen, Text, useDiscardGuard, useToast} from '../../../components';
import {useNavigate, useTexts} from '../../../hooks';
import {PhotoGrid} from '../../photos';
import {ReviewBanner} from '../ReviewBanner';
import {saveProfile} from '../saveProfile';
import {useProfile} from '../../auth';
import {
  AboutFields,
  AnswerFields,
  BioField,
  ConsentField,
  DistanceField,
  SeekingFields,
  TasteFields,
} from '../form/fields';
import {changesBetween, draftOf} from '../form/draft';
import {DRAFT_RULES, needsConsent} from '../form/rules';
import {inDraftTerms, useDraftForm, type DraftForm} from '../form/useDraftForm';
import {PromptFields} from '../form/PromptFields';
import {SubmitBar} from '../form/SubmitBar';
import {PARTS, type ProfilePart} from './parts';

function PartFields({part, form, uploads}: DraftForm & {part: ProfilePart}): ReactNode {
  switch (part) {
    case 'photos':
      return <PhotoGrid uploads={uploads} {...bind(form, 'photos')} />;
    case 'about':
      return <AboutFields form={form} />;
    case 'story':
      return <BioField form={form} />;
    case 'tastes':
      return <TasteFields form={form} />;
    case 'seeking':
      return (
        <>
          <SeekingFields form={form} />
          <DistanceField form={form} />
        </>
      );
    case 'views':
      return <AnswerFields form={form} fields={VIEW_FIELDS} />;
    case 'plans':
      return (
        <>
          <AnswerFields form={form} fields={LIFE_PLAN_FIELDS} />
          <PromptFields form={form} />
        </>
      );
  }
}

// A member who withdrew their consent seeks no gender, and can still edit everything else.
const RULES_WITHOUT_CONSENT = {...DRAFT_RULES, seekingGender: undefined};

/** One part of the profile, or all of it. */
export function EditProfile({part}: {part?: ProfilePart}): ReactNode {
  const t = useTexts('profileEditing');
  const common = useTexts('common');
  const toast = useToast();
  const {back} = useNavigate();
  const profile = useProfile();
  const [original] = useState(() => draftOf(profile));
  const [saved, setSaved] = useState(false);
  const parts = PARTS.filter(name => name === part);

  const {form, uploads} = useDraftForm({
    initialValues: original,
    rules: original.seekingGender.length > 0 ? DRAFT_RULES : RULES_WITHOUT_CONSENT,
    async onSubmit(draft) {
      const {data, error} = await saveProfile(changesBetween(original, draft));
      if (error) return inDraftTerms(error);
      toast(t(data.reviewStatus === 'pending_review' ? 'savedForReview' : 'saved'));
      setSaved(true);
    },
  });

  useDiscardGuard((form.dirty || uploads.items.length > 0) && !saved);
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
      {!original.consent && needsConsent(form.values) && <ConsentField form={form} />}
      <Text variant="caption" color="muted">
        {t('reviewNote')}
      </Text>
    </Screen>
  );
}
