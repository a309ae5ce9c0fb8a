import type {ReactNode} from 'react';
import {MESSAGE_LENGTH} from '#contract/chat/rules';
import {commonErrors} from '#contract/common/errors';
import {textRule} from '#contract/common/text';
import {answerForTwo} from '#contract/questions/forTwo';
import type {OpenQuestion} from '#contract/questions/openQuestions';
import {bind, Screen, SubmitButton, Text, TextInput, useDiscardGuard} from '../../../components';
import {inputId, useForm, useNavigate, useTexts} from '../../../hooks';
import {call} from '../../../services/http';
import {useAskIfOffensive} from '../../requests';

export function OwnWords({
  userId,
  questionId,
}: {
  userId: string;
  questionId: OpenQuestion;
}): ReactNode {
  const t = useTexts('questionsForTwo');
  const {open, backTo} = useNavigate();
  const sendAsking = useAskIfOffensive();
  const form = useForm({
    initialValues: {text: ''},
    rules: {text: textRule(MESSAGE_LENGTH)},
    keptAs: `questionForTwo:${userId}:${questionId}`,
    async onSubmit(values) {
      const answer = {recipientId: userId, clientId: inputId(values), questionId, ...values};
      const sent = await sendAsking(askIfOffensive =>
        call(answerForTwo, {body: {...answer, askIfOffensive}}),
      );
      if (!sent) return;
      const {error} = sent;
      if (error?.code === commonErrors.premium_required.code) return open('Premium');
      if (error) return error;
      backTo('Conversation', {userId});
    },
  });
  useDiscardGuard(form.dirty && !form.isSubmitting);

  return (
    <Screen title={t('title')} footer={<SubmitButton form={form} label={t('send')} />}>
      <Text variant="name" level={2}>
        {t(`question.${questionId}`)}
      </Text>
      <Text color="muted">{t('intro')}</Text>
      <TextInput
        multiline
        limit={MESSAGE_LENGTH.max}
        label={t('yourAnswer')}
        hint={t('final')}
        {...bind(form, 'text')}
      />
    </Screen>
  );
}
