import type {ReactNode} from 'react';
import {deleteMe} from '#contract/account/endpoints';
import {DELETION_WARNINGS} from '#contract/account/farewell';
import {Button, Card, RowGroup, Screen, Text, useConfirm, useToast} from '../../components';
import {useMutation, useNavigate, useOnline, useSay, useTexts} from '../../hooks';
import {endSession} from '../../services/session';
import {ProfileSwitch} from '../profile';
import {useMeIfActive} from '../auth';
import {ExportDataButton} from './ExportDataButton';

/** Leads to the screen that says what deleting means. */
export function DeleteAccountButton(): ReactNode {
  const t = useTexts('account');
  const {open} = useNavigate();
  return (
    <Button variant="danger" label={t('deleteAccount')} onPress={() => open('DeleteAccount')} />
  );
}

export function DeleteAccount(): ReactNode {
  const t = useTexts('account');
  const say = useSay();
  const confirm = useConfirm();
  const toast = useToast();
  const online = useOnline();
  const canPause = !!useMeIfActive()?.profile;
  const deletion = useMutation(deleteMe);

  async function deleteAccount() {
    const question = {
      title: t('deleteQuestion'),
      message: t('deleteIsFinal'),
      confirmLabel: t('deleteForGood'),
    };
    if (!(await confirm({...question, destructive: true}))) return;
    const {error} = await deletion.run();
    // The socket may bring the news first, which ends the session and cancels this call.
    if (error && error.code !== 'cancelled') return toast(error.message);
    await endSession('signed_out');
    toast(t('deleted'));
  }

  return (
    <Screen
      title={t('deleteAccount')}
      footer={
        <Button
          variant="danger"
          label={t('deleteAccount')}
          busy={deletion.isRunning}
          disabled={!online}
          onPress={deleteAccount}
        />
      }
    >
      <Text variant="title" level={2}>
        {t('beforeYouGo')}
      </Text>
      <Card>
        {DELETION_WARNINGS.map(warning => (
          <Text key={say(warning)}>{say(warning)}</Text>
        ))}
      </Card>
      {canPause && (
        <>
          <Text color="muted">{t('ratherPause')}</Text>
          <RowGroup>
            <ProfileSwitch name="paused" />
          </RowGroup>
        </>
      )}
      <ExportDataButton />
    </Screen>
  );
}
