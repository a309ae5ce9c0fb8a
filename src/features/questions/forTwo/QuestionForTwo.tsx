import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import type {QuestionForTwo as Begun} from '#contract/questions/forTwo';
import {OPEN_QUESTIONS} from '#contract/questions/openQuestions';
import {EmptyState, ListRow, Loaded, RowGroup, Screen, Text} from '../../../components';
import {useNavigate, useTexts, type RouteParams} from '../../../hooks';
import {OwnWords} from './OwnWords';
import {useQuestionsForTwo} from './useQuestionsForTwo';

function Choices({userId, begun}: {userId: string; begun: Begun[]}) {
  const t = useTexts('questionsForTwo');
  const {replace} = useNavigate();
  const left = OPEN_QUESTIONS.filter(id => !begun.some(({questionId}) => questionId === id));
  if (left.length === 0)
    return <EmptyState icon={Check} title={t('allAsked')} message={t('allAskedHint')} />;
  return (
    <>
      <Text color="muted">{t('intro')}</Text>
      <RowGroup>
        {left.map(questionId => (
          <ListRow
            key={questionId}
            title={t(`question.${questionId}`)}
            onPress={() => replace('QuestionForTwo', {userId, questionId})}
          />
        ))}
      </RowGroup>
    </>
  );
}

function ChooseQuestion({userId}: {userId: string}) {
  const t = useTexts('questionsForTwo');
  return (
    <Screen title={t('title')}>
      <Loaded query={useQuestionsForTwo(userId)}>
        {({items}) => <Choices userId={userId} begun={items} />}
      </Loaded>
    </Screen>
  );
}

export function QuestionForTwo({userId, questionId}: RouteParams['QuestionForTwo']): ReactNode {
  const chosen = OPEN_QUESTIONS.find(id => id === questionId);
  return chosen ? (
    <OwnWords key={chosen} userId={userId} questionId={chosen} />
  ) : (
    <ChooseQuestion userId={userId} />
  );
}
