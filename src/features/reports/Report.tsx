import EyeOff from 'lucide-react-native/icons/eye-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useState, type ReactNode} from 'react';
import {textRule} from '#contract/common/text';
import {REPORT_REASONS, reasonRule, type ReportReason} from '#contract/moderation/reasons';
import {REPORT_TEXT_LENGTH, reportMember, reportTextRule} from '#contract/reports/endpoints';
import {EVIDENCE_MESSAGES} from '#contract/reports/evidence';
import {
  Banner,
  bind,
  Button,
  EmptyState,
  RadioList,
  Screen,
  SubmitButton,
  Text,
  TextInput,
  useDiscardGuard,
} from '../../components';
import {inputId, useAnnouncement, useForm, useNavigate, useSay, useTexts} from '../../hooks';
import {call} from '../../services/http';
import {useBlock, useBlocking} from '../blocks';

export interface ReportProps {
  userId: string;
  conversationId?: string;
}

function ReportForm({userId, conversationId, onSent}: ReportProps & {onSent: () => void}) {
  const t = useTexts('reports');
  const common = useTexts('common');
  const say = useSay();
  const form = useForm({
    keptAs: `report:${userId}`,
    initialValues: {reason: null as ReportReason | null, text: ''},
    rules: {
      reason: reasonRule,
      text: (text, values) => textRule(REPORT_TEXT_LENGTH)(text) ?? reportTextRule(values),
    },
    async onSubmit(values) {
      const {reason, text} = values;
      const {error} = await call(reportMember, {
        body: {userId, conversationId, clientId: inputId(values), reason: reason!, text},
      });
      if (!error) onSent();
      return error;
    },
  });
  useDiscardGuard(form.values.text !== '' && !form.isSubmitting);

  return (
    <Screen title={t('title')} footer={<SubmitButton form={form} label={t('send')} />}>
      <Text color="muted">{t('anonymous')}</Text>
      <RadioList
        label={t('reason')}
        options={REPORT_REASONS.map(value => ({
          value,
          label: say(`moderation:reportReason.${value}`),
        }))}
        {...bind(form, 'reason')}
      />
      <TextInput
        label={t('details')}
        aside={form.values.reason === 'other' ? undefined : common('optional')}
        multiline
        limit={REPORT_TEXT_LENGTH.max}
        {...bind(form, 'text')}
      />
      <Banner
        tone="neutral"
        icon={EyeOff}
        message={
          conversationId ? t('sharesConversation', {limit: EVIDENCE_MESSAGES}) : t('sharesProfile')
        }
      />
      <Text variant="caption" color="muted">
        {t('danger')}
      </Text>
    </Screen>
  );
}

function ReportSent({userId}: {userId: string}) {
  const t = useTexts('reports');
  const common = useTexts('common');
  const {back} = useNavigate();
  const changeBlock = useBlocking();
  const {blocked} = useBlock(userId);
  useAnnouncement(t('sentTitle'));

  const footer = (
    <>
      {!blocked && (
        <Button variant="danger" label={t('block')} onPress={() => changeBlock('block', userId)} />
      )}
      <Button label={common('done')} onPress={back} />
    </>
  );
  return (
    <Screen title={t('title')} footer={footer}>
      <EmptyState
        icon={ShieldCheck}
        title={t('sentTitle')}
        message={t(blocked ? 'sentMessageBlocked' : 'sentMessage')}
      />
    </Screen>
  );
}

export function Report({userId, conversationId}: ReportProps): ReactNode {
  const [sent, setSent] = useState(false);
  const block = useBlock(userId);
  return sent ? (
    <ReportSent userId={userId} />
  ) : (
    <ReportForm
      userId={userId}
      conversationId={conversationId ?? block.conversationId}
      onSent={() => setSent(true)}
    />
  );
}
