import pick from 'lodash/pick';
import type {ProfileChanges} from '#contract/profile/endpoints';
import type {OwnProfile} from '#contract/profile/views';
import type {FormRules} from '../../../hooks';
import {changesBetween, draftOf, type Draft} from '../form/draft';
import {DRAFT_RULES} from '../form/rules';

function isFaulty<Field extends keyof Draft>(draft: Draft, field: Field): boolean {
  const rules: FormRules<Draft> = DRAFT_RULES;
  return !!rules[field]?.(draft[field], draft);
}

/** What a draft has that the profile lacks. A field that was left half typed is not part of it. */
export function editsSince(
  profile: OwnProfile,
  draft: Draft,
): {changes: ProfileChanges; isWhole: boolean} {
  const saved = draftOf(profile);
  const faulty = (Object.keys(draft) as (keyof Draft)[]).filter(field => isFaulty(draft, field));
  return {
    changes: changesBetween(saved, {...saved, ...draft, ...pick(saved, faulty)}),
    isWhole: faulty.length === 0,
  };
}
