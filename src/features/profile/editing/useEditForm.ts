import isEqual from 'lodash/isEqual';
import {useEffect, useEffectEvent, useState} from 'react';
import {getMe} from '#contract/account/me';
import {call, updateQueries} from '../../../services/http';
import {useProfile} from '../../auth';
import {changesBetween, draftOf} from '../form/draft';
import {rebased} from '../form/rebase';
import {DRAFT_RULES} from '../form/rules';
import {inDraftTerms, useDraftForm, type DraftForm} from '../form/useDraftForm';
import {saveProfile, useSavedToast} from '../saveProfile';
import type {ProfilePart} from './parts';

// A member who withdrew their consent seeks no gender, and can still edit everything else.
const RULES_WITHOUT_CONSENT = {...DRAFT_RULES, seekingGender: undefined};

/** Unsaved edits, which ride on top of whatever another device or a moderator changes meanwhile. */
export function useEditForm(part?: ProfilePart): DraftForm & {saved: boolean} {
  const profile = useProfile();
  const announceSaved = useSavedToast();
  const [atOpening] = useState(() => draftOf(profile));
  const [saved, setSaved] = useState(false);

  const {form, uploads}: DraftForm = useDraftForm({
    keptAs: `profile:${part ?? 'all'}`,
    initialValues: atOpening,
    rules: profile.seekingGender.length > 0 ? DRAFT_RULES : RULES_WITHOUT_CONSENT,
    async onSubmit(draft) {
      const opened = form.initialValues;
      // Without a socket, this device may not have heard of the latest change.
      const me = await call(getMe);
      if (me.error) return me.error;
      updateQueries(getMe, () => me.data);
      const before = me.data.profile ?? profile;
      const latest = draftOf(before);

      const {data, error} = await saveProfile(
        changesBetween(latest, rebased(opened, draft, latest)),
      );
      if (error) return inDraftTerms(error);
      announceSaved(before, data);
      setSaved(true);
    },
  });

  const follow = useEffectEvent(() => {
    const {initialValues: opened, isSubmitting, submitCount, touched, errors} = form;
    const latest = draftOf(profile);
    if (isEqual(opened, latest)) return;
    const status: unknown = form.status;
    form.resetForm({values: latest, isSubmitting, submitCount, touched, errors, status});
    void form.setValues(rebased(opened, form.values, latest));
  });
  useEffect(() => follow(), [profile]);

  return {form, uploads, saved};
}
