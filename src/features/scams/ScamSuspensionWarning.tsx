import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type {ReactNode} from 'react';
import {getScamAlert} from '#contract/moderationNotices/endpoints';
import {statementOf} from '#contract/moderationNotices/statements';
import {Banner} from '../../components';
import {useQuery, useSay} from '../../hooks';

const NOTICE = {kind: 'scam_contact', reason: null, note: null, afterReport: false} as const;

/** For a conversation whose partner was suspended for a scam. Otherwise it shows nothing. */
export function ScamSuspensionWarning({userId}: {userId: string}): ReactNode {
  const say = useSay();
  const alert = useQuery(getScamAlert, {params: {userId}}, {keep: 20});
  if (!alert.data?.warned) return null;

  const {title, effect} = statementOf(NOTICE, say);
  return <Banner tone="danger" icon={ShieldAlert} title={title} message={effect} />;
}
