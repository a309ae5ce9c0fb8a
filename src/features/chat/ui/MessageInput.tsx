import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type {ReactNode} from 'react';
import {TextInput} from 'react-native';
import {MESSAGE_LENGTH} from '#contract/chat/rules';
import {textLength, textRule} from '#contract/common/text';
import {
  FieldError,
  growingInput,
  IconButton,
  makeStyles,
  Row,
  space,
  Text,
  TOUCH_TARGET,
  typography,
  useColors,
} from '../../../components';
import {useNavigate, useSay, useTexts} from '../../../hooks';
import {chat} from '../store';
import {useDraft} from '../hooks';

const COUNT_FROM = 900;
const checkLength = textRule(MESSAGE_LENGTH);

interface MessageInputProps {
  partnerId: string;
  canSend: boolean;
  canType: boolean;
  canProposeDate: boolean;
}

/** The only part of the screen that renders again while the member types. */
export function MessageInput({
  partnerId,
  canSend,
  canType,
  canProposeDate,
}: MessageInputProps): ReactNode {
  const t = useTexts('chat');
  const say = useSay();
  const styles = useStyles();
  const colors = useColors();
  const navigate = useNavigate();
  const draft = useDraft(partnerId);
  const length = textLength(draft);
  const problem = length > 0 ? checkLength(draft) : null;
  const isSendable = canSend && length > 0 && !problem;

  function send() {
    if (isSendable) void chat.send(partnerId);
  }

  return (
    <>
      {problem && <FieldError message={say(problem)} />}
      {length >= COUNT_FROM && (
        <Text variant="tiny" color={problem ? 'danger' : 'muted'} style={styles.count}>
          {`${length} / ${MESSAGE_LENGTH.max}`}
        </Text>
      )}
      <Row align="flex-end">
        {canProposeDate && (
          <IconButton
            icon={CalendarPlus}
            color="accent"
            label={t('proposeDate')}
            disabled={!canSend}
            onPress={() => navigate.open('ProposeDate', {userId: partnerId})}
            style={styles.date}
          />
        )}
        {canProposeDate && draft === '' && (
          <IconButton
            icon={MessagesSquare}
            color="accent"
            label={say('questionsForTwo:title')}
            disabled={!canSend}
            onPress={() => navigate.open('QuestionForTwo', {userId: partnerId})}
            style={styles.question}
          />
        )}
        <TextInput
          {...growingInput(send)}
          aria-label={t('write')}
          aria-invalid={!!problem}
          placeholder={t('placeholder')}
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          readOnly={!canType}
          value={draft}
          onChangeText={text => chat.type(partnerId, text)}
          style={[styles.input, problem && styles.invalid]}
        />
        <IconButton
          icon={ArrowUp}
          variant="primary"
          label={t('send')}
          disabled={!isSendable}
          onPress={send}
        />
      </Row>
    </>
  );
}

const useStyles = makeStyles(colors => ({
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    maxHeight: 136,
    paddingHorizontal: space.lg,
    paddingTop: 10,
    paddingBottom: 9,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colors.surface,
    color: colors.text,
  },
  invalid: {borderColor: colors.danger},
  date: {marginLeft: -space.md, marginRight: -space.xs},
  question: {marginHorizontal: -space.xs},
  count: {alignSelf: 'flex-end'},
}));
