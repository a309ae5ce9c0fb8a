import {createSlice} from '@reduxjs/toolkit';
import type {ReactNode} from 'react';
import {LIFE_PLAN_FIELDS} from '#contract/catalogue/ids';
import {Button, Card, Column, Row, Text} from '../../components';
import {useNavigate, useTexts} from '../../hooks';
import {addSlice} from '../../services/store';
import {useProfile} from '../auth';

const invitation = addSlice(
  createSlice({
    name: 'lifePlansInvitation',
    initialState: {declined: false},
    reducers: {declined: () => ({declined: true})},
  }),
  {lifetime: 'account'},
);

/** Shown until the member has answered any life plan or prompt, or has said "Not now". */
export function LifePlansInvitation(): ReactNode {
  const t = useTexts('profile');
  const common = useTexts('common');
  const {open} = useNavigate();
  const profile = useProfile();
  const declined = invitation.useValue(state => state.declined);
  const answered = profile.prompts.length > 0 || LIFE_PLAN_FIELDS.some(field => profile[field]);
  if (declined || answered) return null;
  return (
    <Card>
      <Column gap="xs">
        <Text variant="bodyStrong">{t('inviteTitle')}</Text>
        <Text variant="caption" color="muted">
          {t('inviteMessage')}
        </Text>
      </Column>
      <Row wrap>
        <Button
          compact
          variant="secondary"
          label={t('inviteAccept')}
          onPress={() => open('EditProfile', {part: 'plans'})}
        />
        <Button
          compact
          variant="quiet"
          label={common('notNow')}
          onPress={() => invitation.actions.declined()}
        />
      </Row>
    </Card>
  );
}
