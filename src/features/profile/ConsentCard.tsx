import ShieldOff from 'lucide-react-native/icons/shield-off';
import type {ReactNode} from 'react';
import {withdrawConsent} from '#contract/profile/endpoints';
import {Banner, Button, Card, Column, Text, useConfirm, useToast} from '../../components';
import {useFormats, useMutation, useNavigate, useTexts} from '../../hooks';
import {adoptProfile} from './saveProfile';
import {useProfile} from '../auth';

/** Says why Discover and Search are empty after consent was withdrawn, and leads back. */
export function ConsentBanner(): ReactNode {
  const t = useTexts('profile');
  const {open} = useNavigate();
  const {seekingGender, consentedAt} = useProfile();
  if (seekingGender.length > 0) return null;
  return (
    <Banner
      icon={ShieldOff}
      title={consentedAt ? undefined : t('consentWithdrawn')}
      message={t('consentWithdrawnHint')}
      action={{label: t('consentAgain'), onPress: () => open('EditProfile', {part: 'seeking'})}}
    />
  );
}

/** When consent was given, and the way to withdraw it. */
export function ConsentCard(): ReactNode {
  const t = useTexts('profile');
  const formats = useFormats();
  const confirm = useConfirm();
  const toast = useToast();
  const withdrawal = useMutation(withdrawConsent);
  const {consentedAt} = useProfile();
  if (!consentedAt) return <ConsentBanner />;

  async function withdraw() {
    const question = {title: t('withdrawTitle'), message: t('withdrawMessage')};
    if (!(await confirm({...question, confirmLabel: t('withdraw'), destructive: true}))) return;
    const {error} = adoptProfile(await withdrawal.run());
    if (error) toast(error.message);
  }

  return (
    <Card>
      <Column gap="none">
        <Text>{t('consentTitle')}</Text>
        <Text variant="caption" color="muted">
          {t('consentGiven', {date: formats.date(consentedAt)})}
        </Text>
      </Column>
      <Button
        compact
        variant="danger"
        label={t('withdraw')}
        busy={withdrawal.isRunning}
        onPress={withdraw}
      />
    </Card>
  );
}
