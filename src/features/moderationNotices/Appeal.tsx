import type {ReactNode} from 'react';
import {textRule} from '#contract/common/text';
import {APPEAL_LENGTH, appealNotice} from '#contract/moderationNotices/endpoints';
import {
  bind,
  Screen,
  SubmitButton,
  Text,
  TextInput,
  useDiscardGuard,
  useToast,
} from '../../components';
import {useForm, useMutation, useNavigate, useTexts} from '../../hooks';

export function Appeal({noticeId}: {noticeId: string}): ReactNode {
  const t = useTexts('moderationNotices');
  const toast = useToast();
  const {back} = useNavigate();
  const appeal = useMutation(appealNotice);
  const form = useForm({
    keptAs: `appeal:${noticeId}`,
    initialValues: {text: ''},
    rules: {text: textRule(APPEAL_LENGTH)},
    async onSubmit(body) {
      const {error} = await appeal.run({params: {id: noticeId}, body});
      if (error) return error;
      toast(t('appealSent'));
      back();
    },
  });
  useDiscardGuard(form.dirty && !form.isSubmitting);

  return (
    <Screen title={t('appealTitle')} footer={<SubmitButton form={form} label={t('appealSend')} />}>
      <Text color="muted">{t('appealIntro')}</Text>
      <TextInput
        label={t('appealText')}
        multiline
        limit={APPEAL_LENGTH.max}
        {...bind(form, 'text')}
      />
    </Screen>
  );
}
