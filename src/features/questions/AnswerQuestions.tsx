import Check from 'lucide-react-native/icons/check';
import {useState, type ReactNode} from 'react';
import {isQuestion, type QuestionId} from '#contract/questions/catalogue';
import type {OwnAnswer} from '#contract/questions/views';
import {Button, EmptyState, Loaded, Screen} from '../../components';
import {useNavigate, useTexts, type RouteParams} from '../../hooks';
import {useProfile} from '../auth';
import {AnswerForm} from './AnswerForm';
import {answerTo, nextRound, unanswered} from './rounds';
import {useComparison, useOwnAnswers} from './useAnswers';

function Rounds({answers, among}: {answers: OwnAnswer[]; among: QuestionId[] | undefined}) {
  const t = useTexts('questions');
  const {back} = useNavigate();
  const open = unanswered(answers, !!useProfile().consentedAt).filter(
    id => among?.includes(id) ?? true,
  );
  const begin = () => ({ids: nextRound(open), place: 0});
  const [{ids, place}, setRound] = useState(begin);

  const id = ids[place];
  if (id) {
    return (
      <AnswerForm
        key={id}
        questionId={id}
        given={answerTo(id, answers)}
        step={t('step', {number: place + 1, total: ids.length})}
        onDone={() => setRound({ids, place: place + 1})}
      />
    );
  }
  return (
    <Screen title={t('title')} footer={<Button label={t('finish')} onPress={back} />}>
      <EmptyState
        icon={Check}
        title={t('roundDone')}
        message={t('roundDoneHint')}
        action={
          open.length > 0 ? {label: t('fewMore'), onPress: () => setRound(begin())} : undefined
        }
      />
    </Screen>
  );
}

/** One question, or a few at a time: of all that are open, or of those that a member has answered. */
export function AnswerQuestions({questionId, userId}: RouteParams['AnswerQuestions']): ReactNode {
  const t = useTexts('questions');
  const {back} = useNavigate();
  const own = useOwnAnswers();
  const comparison = useComparison(userId);

  if (!own.data || (userId && !comparison.data)) {
    return (
      <Screen title={t('title')}>
        <Loaded query={own}>{() => <Loaded query={comparison}>{() => null}</Loaded>}</Loaded>
      </Screen>
    );
  }
  const answers = own.data.items;
  if (questionId && isQuestion(questionId)) {
    return (
      <AnswerForm
        key={questionId}
        questionId={questionId}
        given={answerTo(questionId, answers)}
        onDone={back}
      />
    );
  }
  return <Rounds answers={answers} among={comparison.data?.theirOthers} />;
}
