import {useEffect, useState} from 'react';
import {getMe} from '#contract/account/me';
import {ageOn, warsawDate} from '#contract/common/calendar';
import {parseTypedDate} from '#contract/profile/birthDate';
import {profileErrors, submitProfile} from '#contract/profile/endpoints';
import {AGE} from '#contract/profile/limits';
import {serverNow} from '../../../services/clock';
import {call, updateQueries} from '../../../services/http';
import {DRAFT_RULES} from '../form/rules';
import {inDraftTerms, useDraftForm, type DraftForm} from '../form/useDraftForm';
import {EMPTY_DRAFT, submissionOf, type Draft} from '../form/draft';
import {progress} from './progress';

export const STEPS = [
  {name: 'about', fields: ['displayName', 'birthDate', 'town', 'gender']},
  {name: 'seeking', fields: ['seekingGender', 'ageMin', 'ageMax', 'goal', 'consent']},
  {name: 'tastes', fields: ['values', 'interests']},
  {name: 'photos', fields: ['photos', 'prompts', 'bio']},
] as const satisfies {name: string; fields: (keyof Draft)[]}[];

const SUGGESTED_YEARS_APART = 8;

function withSuggestedAges(draft: Draft): Draft {
  const birthDate = parseTypedDate(draft.birthDate);
  if (!birthDate || draft.ageMin || draft.ageMax) return draft;
  const age = ageOn(birthDate, warsawDate(serverNow()));
  return {
    ...draft,
    ageMin: String(Math.max(AGE.min, age - SUGGESTED_YEARS_APART)),
    ageMax: String(Math.min(AGE.max, age + SUGGESTED_YEARS_APART)),
  };
}

interface Wizard extends DraftForm {
  step: number;
  stepBack: () => void;
}

export function useWizard(): Wizard {
  const [resumed] = useState(progress.get);
  const [step, setStep] = useState(resumed.step);
  const fields = STEPS[step]?.fields ?? [];
  const {form, uploads} = useDraftForm({
    // A draft from an earlier release lacks the newer fields.
    initialValues: {...EMPTY_DRAFT, ...resumed.draft},
    rules: Object.fromEntries(fields.map(field => [field, DRAFT_RULES[field]])),
    onSubmit: async draft =>
      step < STEPS.length - 1 ? goTo(step + 1, withSuggestedAges(draft)) : submit(draft),
  });

  function goTo(next: number, values: Draft): undefined {
    form.resetForm({values});
    setStep(next);
  }

  async function submit(draft: Draft) {
    const {sent = false} = progress.get();
    progress.actions.markedSent(true);
    const {error} = await call(submitProfile, {body: submissionOf(draft)});
    // A profile exists already when the answer to an earlier attempt was lost.
    if (error && error.code !== profileErrors.profile_exists.code) {
      if (error.status >= 400 && !error.unconfirmed) progress.actions.markedSent(sent);
      const refusal = inDraftTerms(error);
      const faulty = STEPS.findIndex(({fields: names}) =>
        names.some(name => refusal.fields?.[name]),
      );
      if (faulty >= 0) setStep(faulty);
      return refusal;
    }
    const me = await call(getMe);
    if (me.error) return me.error;
    updateQueries(getMe, () => me.data);
    // Otherwise `LateEdits` saves what was changed since that attempt.
    if (!error) progress.actions.finished();
  }

  useEffect(() => void progress.actions.saved({step, draft: form.values}), [step, form.values]);

  return {form, uploads, step, stepBack: () => goTo(step - 1, form.values)};
}
