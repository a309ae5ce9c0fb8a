import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import type {ComparedAnswer} from '#contract/questions/views';
import {
  Card,
  Column,
  Icon,
  makeStyles,
  Row,
  space,
  Text,
  Touchable,
  TOUCH_TARGET,
} from '../../components';
import {useTexts} from '../../hooks';
import {useQuestionWording} from './wording';

interface DifferenceProps {
  item: ComparedAnswer;
  name: string;
  onAsk: (draft: string) => void;
}

function Side({who, answer}: {who: string; answer: string}) {
  return (
    <Column gap="none" accessible style={useStyles().side}>
      <Text variant="caption" color="muted">
        {who}
      </Text>
      <Text>{answer}</Text>
    </Column>
  );
}

export function Difference({item, name, onAsk}: DifferenceProps): ReactNode {
  const t = useTexts('questions');
  const styles = useStyles();
  const {text, starter, labelOf} = useQuestionWording(item.questionId);
  return (
    <Card style={styles.card}>
      <Text variant="quote" level={3}>
        {text}
      </Text>
      <Row wrap align="stretch">
        <Side who={t('you')} answer={labelOf(item.mine)} />
        <Side who={name} answer={labelOf(item.theirs)} />
      </Row>
      {item.acceptable && (
        <Row gap="xs">
          <Icon icon={Check} size={16} color="muted" />
          <Text variant="caption" color="muted" style={styles.shrinks}>
            {t('couldLiveWith')}
          </Text>
        </Row>
      )}
      <Touchable onPress={() => onAsk(starter)} style={styles.ask}>
        <Text variant="captionStrong" color="accent">
          {t('ask', {starter})}
        </Text>
      </Touchable>
    </Card>
  );
}

const useStyles = makeStyles(colors => ({
  card: {paddingBottom: space.sm, gap: space.sm},
  side: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 132,
    padding: space.md,
    borderRadius: space.md,
    backgroundColor: colors.background,
  },
  shrinks: {flexShrink: 1},
  ask: {minHeight: TOUCH_TARGET, justifyContent: 'center'},
}));
