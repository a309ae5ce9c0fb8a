import type {ReactNode} from 'react';
import type {OpenQuestion} from '#contract/questions/openQuestions';
import {Button, Card, Column, Text} from '../../../components';
import {useNavigate, useTexts} from '../../../hooks';
import {useQuestionsForTwo} from './useQuestionsForTwo';

const STATUS = {you: 'yourTurn', partner: 'waiting', nobody: 'bothAnswered'} as const;

/** An offered question inside a conversation. */
export function QuestionCard({
  userId,
  questionId,
}: {
  userId: string;
  questionId: OpenQuestion;
}): ReactNode {
  const t = useTexts('questionsForTwo');
  const {open} = useNavigate();
  const state = useQuestionsForTwo(userId).data?.items.find(item => item.questionId === questionId);
  return (
    <Card>
      <Column gap="xs">
        <Text variant="captionStrong" color="accent">
          {t('title')}
        </Text>
        <Text variant="heading">{t(`question.${questionId}`)}</Text>
        {state && (
          <Text variant="caption" color="muted">
            {t(STATUS[state.waitsFor])}
          </Text>
        )}
        {!!state?.sealedText && <Text selectable>{state.sealedText}</Text>}
      </Column>
      {state?.waitsFor === 'you' && (
        <Button
          variant="secondary"
          label={t('answer')}
          onPress={() => open('QuestionForTwo', {userId, questionId})}
        />
      )}
    </Card>
  );
}
