import MessagesSquare from 'lucide-react-native/icons/messages-square';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type {ReactNode} from 'react';
import {commonErrors} from '#contract/common/errors';
import {needsConsent} from '#contract/questions/catalogue';
import type {ComparedAnswer, Comparison} from '#contract/questions/views';
import {
  Card,
  EmptyState,
  ListRow,
  ListSkeleton,
  Loaded,
  makeStyles,
  ProgressBar,
  RowGroup,
  Screen,
  Section,
  Text,
} from '../../components';
import {useNavigate, useTexts} from '../../hooks';
import {useProfile} from '../auth';
import {Difference} from './Difference';
import {useComparison} from './useAnswers';
import {useQuestionWording} from './wording';

function Tally({agreed, compared}: {agreed: number; compared: number}) {
  const t = useTexts('questions');
  const sentence = t('agree', {agreed, compared});
  return (
    <Card style={useStyles().tally}>
      <Text variant="name" color="shared">
        {sentence}
      </Text>
      <ProgressBar share={agreed / compared} label={sentence} color="shared" />
      <Text variant="caption" color="shared">
        {t('onlyBoth')}
      </Text>
    </Card>
  );
}

function SameAnswer({item}: {item: ComparedAnswer}) {
  const {text, labelOf} = useQuestionWording(item.questionId);
  return <ListRow title={text} subtitle={labelOf(item.mine)} />;
}

function Compared({userId, comparison}: {userId: string; comparison: Comparison}) {
  const t = useTexts('questions');
  const {open} = useNavigate();
  const {consentedAt} = useProfile();
  const {items, theirOthers, displayName: name} = comparison;
  const same = items.filter(({mine, theirs}) => mine === theirs);
  const different = items.filter(({mine, theirs}) => mine !== theirs);
  const answerable = theirOthers.filter(id => consentedAt ?? !needsConsent(id));
  return (
    <>
      {items.length > 0 ? (
        <Tally agreed={same.length} compared={items.length} />
      ) : (
        <EmptyState icon={MessagesSquare} title={t('nothingYet')} message={t('nothingYetHint')} />
      )}
      {different.length > 0 && (
        <Section title={t('worthTalking')} hint={t('worthTalkingHint')}>
          {different.map(item => (
            <Difference
              key={item.questionId}
              item={item}
              name={name}
              onAsk={draft => open('Conversation', {userId, draft})}
            />
          ))}
        </Section>
      )}
      <RowGroup>
        {answerable.length > 0 ? (
          <ListRow
            title={t('theirOthers', {name, count: answerable.length})}
            subtitle={t('answerToSee')}
            onPress={() => open('AnswerQuestions', {userId})}
          />
        ) : (
          <ListRow title={t('title')} onPress={() => open('Questions')} />
        )}
      </RowGroup>
      {same.length > 0 && (
        <Section title={t('whereAgree')}>
          <RowGroup>
            {same.map(item => (
              <SameAnswer key={item.questionId} item={item} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

export function AnswersCompared({userId}: {userId: string}): ReactNode {
  const t = useTexts('questions');
  const query = useComparison(userId);
  const {data, error} = query;
  if (error?.code === commonErrors.unavailable.code) {
    return (
      <Screen title={t('title')}>
        <EmptyState icon={UserRoundX} title={error.message} />
      </Screen>
    );
  }
  return (
    <Screen title={data ? t('youAnd', {name: data.displayName}) : t('title')}>
      <Loaded query={query} skeleton={<ListSkeleton shape="textCards" />}>
        {comparison => <Compared userId={userId} comparison={comparison} />}
      </Loaded>
    </Screen>
  );
}

const useStyles = makeStyles(colors => ({
  tally: {backgroundColor: colors.sharedFill, borderColor: colors.sharedFill},
}));
