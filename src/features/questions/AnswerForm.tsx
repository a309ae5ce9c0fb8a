import Lock from 'lucide-react-native/icons/lock';
import type {ReactNode} from 'react';
import {
  IMPORTANCES,
  needsConsent,
  optionsOf,
  topicOf,
  type OptionId,
  type QuestionId,
} from '#contract/questions/catalogue';
import {eraseAnswer, listAnswers, setAnswer} from '#contract/questions/endpoints';
import type {OwnAnswer} from '#contract/questions/views';
import {
  Banner,
  bind,
  Button,
  ChipGroup,
  Column,
  RadioGroup,
  RadioList,
  Screen,
  SubmitButton,
  Text,
} from '../../components';
import {useForm, useMutation, useOnline, useTexts} from '../../hooks';
import {call, updateQueries} from '../../services/http';
import {skipped} from './rounds';
import {useQuestionWording} from './wording';

interface AnswerFormProps {
  questionId: QuestionId;
  given: OwnAnswer | undefined;
  /** Where in a round it stands. Without it, the question was opened by itself. */
  step?: string;
  onDone: () => void;
}

interface Values {
  answer: OptionId | null;
  accepted: OptionId[];
  importance: number;
}

function showAtOnce(questionId: QuestionId, answers: OwnAnswer[]) {
  updateQueries(listAnswers, page => ({
    ...page,
    items: [...page.items.filter(item => item.questionId !== questionId), ...answers],
  }));
}

export function AnswerForm({questionId, given, step, onDone}: AnswerFormProps): ReactNode {
  const t = useTexts('questions');
  const common = useTexts('common');
  const online = useOnline();
  const erasing = useMutation(eraseAnswer);
  const {text, labelOf} = useQuestionWording(questionId);
  const params = {questionId};
  const form = useForm<Values>({
    initialValues: {
      answer: given?.answer ?? null,
      accepted: given?.accepted.filter(option => option !== given.answer) ?? [],
      importance: given?.importance ?? IMPORTANCES.indexOf('little'),
    },
    rules: {answer: answer => (answer ? null : 'questions:chooseAnswer')},
    async onSubmit({answer, ...stance}) {
      if (!answer) return;
      const {data, error} = await call(setAnswer, {params, body: {answer, ...stance}});
      if (error) return error;
      showAtOnce(questionId, [data]);
      onDone();
    },
  });

  async function erase() {
    const {error} = await erasing.run({params});
    if (error) return form.setStatus(error.message);
    showAtOnce(questionId, []);
    onDone();
  }

  function skip() {
    skipped.actions.added(questionId);
    onDone();
  }

  const options = optionsOf(questionId).map(value => ({value, label: labelOf(value)}));
  const footer = (
    <>
      <SubmitButton form={form} label={common('save')} />
      {step && <Button variant="quiet" label={t('skip')} onPress={skip} />}
    </>
  );
  return (
    <Screen title={step ?? t('title')} footer={footer}>
      <Column gap="xs">
        <Text variant="captionStrong" color="accent">
          {t(`topic.${topicOf(questionId)}`)}
        </Text>
        <Text variant="name" level={2}>
          {text}
        </Text>
      </Column>
      <RadioList label={t('yourAnswer')} hideLabel options={options} {...bind(form, 'answer')} />
      {needsConsent(questionId) && (
        <Text variant="caption" color="muted">
          {t('faithNote')}
        </Text>
      )}
      {form.values.answer && (
        <>
          <ChipGroup
            label={t('accepted')}
            options={options.filter(({value}) => value !== form.values.answer)}
            {...bind(form, 'accepted')}
          />
          <RadioGroup
            label={t('howMuch')}
            options={IMPORTANCES.map((id, value) => ({value, label: t(`importance.${id}`)}))}
            {...bind(form, 'importance')}
          />
          <Banner tone="shared" icon={Lock} message={t('private')} />
        </>
      )}
      {given && !step && (
        <Button
          variant="danger"
          label={t('erase')}
          busy={erasing.isRunning}
          disabled={!online}
          onPress={erase}
        />
      )}
    </Screen>
  );
}
