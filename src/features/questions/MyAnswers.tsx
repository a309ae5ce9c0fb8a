import ShieldOff from 'lucide-react-native/icons/shield-off';
import type {ReactNode} from 'react';
import {
  needsConsent,
  QUESTION_IDS,
  questionsOn,
  TOPICS,
  type QuestionId,
} from '#contract/questions/catalogue';
import type {OwnAnswer} from '#contract/questions/views';
import {
  Button,
  Card,
  ListRow,
  Loaded,
  ProgressBar,
  RowGroup,
  Screen,
  Section,
  Text,
} from '../../components';
import {useNavigate, useTexts} from '../../hooks';
import {useProfile} from '../auth';
import {answerTo, unanswered} from './rounds';
import {useOwnAnswers} from './useAnswers';
import {useQuestionWording} from './wording';

function QuestionRow({id, given}: {id: QuestionId; given: OwnAnswer | undefined}) {
  const t = useTexts('questions');
  const {open} = useNavigate();
  const {text, labelOf} = useQuestionWording(id);
  return (
    <ListRow
      title={text}
      subtitle={given ? labelOf(given.answer) : t('notAnswered')}
      onPress={() => open('AnswerQuestions', {questionId: id})}
    />
  );
}

function Overview({answers}: {answers: OwnAnswer[]}) {
  const t = useTexts('questions');
  const {open} = useNavigate();
  const hasConsent = !!useProfile().consentedAt;
  const progress = t('progress', {answered: answers.length, total: QUESTION_IDS.length});
  return (
    <>
      <Card>
        <Text variant="name">{progress}</Text>
        <ProgressBar share={answers.length / QUESTION_IDS.length} label={progress} />
        <Text color="muted">{t('intro')}</Text>
        {unanswered(answers, hasConsent).length > 0 && (
          <Button label={t('answerFew')} onPress={() => open('AnswerQuestions', {})} />
        )}
      </Card>
      {TOPICS.map(topic => (
        <Section key={topic} title={t(`topic.${topic}`)}>
          <RowGroup>
            {!hasConsent && questionsOn(topic).some(needsConsent) ? (
              <ListRow
                icon={ShieldOff}
                title={t('needsConsent')}
                subtitle={t('giveConsent')}
                onPress={() => open('EditProfile', {part: 'seeking'})}
              />
            ) : (
              questionsOn(topic).map(id => (
                <QuestionRow key={id} id={id} given={answerTo(id, answers)} />
              ))
            )}
          </RowGroup>
        </Section>
      ))}
    </>
  );
}

export function MyAnswers(): ReactNode {
  const t = useTexts('questions');
  return (
    <Screen title={t('title')}>
      <Loaded query={useOwnAnswers()}>{({items}) => <Overview answers={items} />}</Loaded>
    </Screen>
  );
}
