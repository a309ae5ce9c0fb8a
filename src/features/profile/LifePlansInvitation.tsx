import {createSlice} from '@reduxjs/toolkit';
import type {ReactNode} from 'react';
import {LIFE_PLAN_FIELDS} from '#contract/catalogue/ids';
import {useNavigate, useTexts} from '../../hooks';
import {addSlice} from '../../services/store';
import {useProfile} from '../auth';
import {Invitation} from './Invitation';

const invitation = addSlice(
  createSlice({
    name: 'lifePlansInvitation',
    initialState: {declined: false},
    reducers: {declined: () => ({declined: true})},
  }),
  {lifetime: 'account'},
);

/** Shown until the member has answered any life plan, or has said "Not now". */
export function LifePlansInvitation(): ReactNode {
  const t = useTexts('profile');
  const {open} = useNavigate();
  const profile = useProfile();
  const declined = invitation.useValue(state => state.declined);
  const answered = LIFE_PLAN_FIELDS.some(field => profile[field]);
  if (declined || answered) return null;
  return (
    <Invitation
      title={t('inviteTitle')}
      message={t('inviteMessage')}
      acceptLabel={t('inviteAccept')}
      onAccept={() => open('EditProfile', {part: 'plans'})}
      onDecline={() => invitation.actions.declined()}
    />
  );
}
