import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {ReactNode} from 'react';
import {BACKGROUND_FIELDS, LIFE_PLAN_FIELDS, VIEW_FIELDS} from '#contract/catalogue/ids';
import {DAY_MS} from '#contract/common/calendar';
import type {OwnProfile} from '#contract/profile/views';
import {useNavigate, useTexts} from '../../../hooks';
import {serverNow} from '../../../services/clock';
import {addSlice} from '../../../services/store';
import {useProfile} from '../../auth';
import {Invitation} from '../Invitation';
import type {ProfilePart} from './parts';

const ENOUGH_PHOTOS = 3;
const QUIET_MS = 7 * DAY_MS;

/** The most useful first: what shows on the card, then what others decide and filter by. */
const STEPS = [
  {part: 'prompts', isDone: ({prompts}) => prompts.length > 0},
  {part: 'photos', isDone: ({photos}) => photos.length >= ENOUGH_PHOTOS},
  {part: 'views', isDone: profile => VIEW_FIELDS.some(field => profile[field])},
  {part: 'plans', isDone: profile => LIFE_PLAN_FIELDS.some(field => profile[field])},
  {
    part: 'facts',
    isDone: profile => !!profile.occupation || BACKGROUND_FIELDS.some(field => profile[field]),
  },
  {part: 'story', isDone: ({bio}) => !!bio},
] as const satisfies {part: ProfilePart; isDone: (profile: OwnProfile) => boolean}[];

const suggestions = addSlice(
  createSlice({
    name: 'profileSuggestions',
    initialState: {declined: [] as ProfilePart[], quietUntil: 0},
    reducers: {
      declined: ({declined}, {payload}: PayloadAction<{part: ProfilePart; at: number}>) => ({
        declined: [...declined, payload.part],
        quietUntil: payload.at + QUIET_MS,
      }),
    },
  }),
  {lifetime: 'account'},
);

/** One suggestion at a time. One that is declined never returns, and the next waits a week. */
export function NextStep(): ReactNode {
  const t = useTexts('profileEditing');
  const {open} = useNavigate();
  const profile = useProfile();
  const {declined, quietUntil} = suggestions.useValue(state => state);
  const part = STEPS.find(step => !step.isDone(profile) && !declined.includes(step.part))?.part;
  if (!part || profile.reviewStatus === 'rejected' || serverNow().getTime() < quietUntil)
    return null;
  return (
    <Invitation
      title={t(`next.${part}.title`)}
      message={t(`next.${part}.why`)}
      acceptLabel={t(`next.${part}.accept`)}
      onAccept={() => open('EditProfile', {part})}
      onDecline={() => suggestions.actions.declined({part, at: serverNow().getTime()})}
    />
  );
}
