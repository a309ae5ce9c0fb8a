import ShieldOff from 'lucide-react-native/icons/shield-off';
import {useEffect, type ReactNode} from 'react';
import {commonErrors} from '#contract/common/errors';
import {getSuspension, type SuspensionView} from '#contract/moderationNotices/endpoints';
import {Button, EmptyState, Loaded, Screen, Section, Spinner, Text} from '../../components';
import {useNavigate, useQuery, useTexts} from '../../hooks';
import {refresh} from '../../services/http';
import {endSession} from '../../services/session';
import {DeleteAccountButton, ExportDataButton} from '../account';
import {useSignOut} from '../auth';
import {NoticeCard} from './NoticeCard';

/** A suspended account has no socket to bring the answer to its appeal. */
const ASK_EVERY_MS = 30_000;

function Statement({notice, appealAnswer}: SuspensionView) {
  const t = useTexts('moderationNotices');
  const {open} = useNavigate();
  const lifted = notice === null;
  // An answer from `getMe` is what takes the app back to its tabs.
  useEffect(() => void (lifted && refresh('me')), [lifted]);
  if (lifted) return <Spinner />;

  return (
    <NoticeCard notice={notice}>
      {!!appealAnswer && <Text>{appealAnswer}</Text>}
      {notice.appeal === 'possible' && (
        <Button label={t('appeal')} onPress={() => open('Appeal', {noticeId: notice.id})} />
      )}
    </NoticeCard>
  );
}

export function Suspension(): ReactNode {
  const t = useTexts('moderationNotices');
  const {label, signOut} = useSignOut();
  const suspension = useQuery(getSuspension, {}, {pollMs: ASK_EVERY_MS});

  if (suspension.error?.code === commonErrors.unauthorized.code) {
    return (
      <Screen
        title={t('suspendedTitle')}
        footer={<Button label={t('signInAgain')} onPress={() => endSession('expired')} />}
      >
        <EmptyState icon={ShieldOff} title={t('signedOutTitle')} message={t('signedOutMessage')} />
      </Screen>
    );
  }
  return (
    <Screen title={t('suspendedTitle')}>
      <Loaded query={suspension}>{view => <Statement {...view} />}</Loaded>
      <Section title={t('yourData')} hint={t('deletingKeepsBan')}>
        <ExportDataButton />
        <DeleteAccountButton />
      </Section>
      <Button variant="quiet" label={label} onPress={signOut} />
    </Screen>
  );
}
