import Heart from 'lucide-react-native/icons/heart';
import {useState, type ReactNode} from 'react';
import {MESSAGE_LENGTH} from '#contract/chat/rules';
import {textLength, textRule} from '#contract/common/text';
import type {LikedPart, LikeSubject} from '#contract/likes/views';
import type {MemberDetail} from '#contract/members/endpoints';
import {Banner, Button, IconButton, RadioGroup, Sheet, Text, TextInput} from '../../components';
import {useNavigate, useOnline, useSay, useTexts} from '../../hooks';
import {usePremium} from '../billing';
import {chat, useDraft} from '../chat';
import {PartView} from './LikedPartView';
import {useChoose} from './useChoose';

const checkLength = textRule(MESSAGE_LENGTH);

interface PartProps {
  member: MemberDetail;
  part: LikedPart;
}

function subjectOf(part: LikedPart): LikeSubject {
  switch (part.kind) {
    case 'photo':
      return {kind: 'photo', id: part.photo.id};
    case 'prompt':
      return {kind: 'prompt', id: part.prompt};
    case 'value':
      return {kind: 'value', id: part.value};
  }
}

/** A like carries no text. What is written here is the conversation's draft, sent as a message. */
function LikeSheet({member, part: first, onClose}: PartProps & {onClose: () => void}) {
  const {userId, displayName: name, gender, values} = member;
  const t = useTexts('likes');
  const say = useSay();
  const online = useOnline();
  const {open} = useNavigate();
  const {like} = useChoose();
  const {isPremium} = usePremium();
  const draft = useDraft(userId);
  const [part, setPart] = useState(first);
  const [isSending, setSending] = useState(false);
  const [refusal, setRefusal] = useState<string>();
  const writes = isPremium && textLength(draft) > 0;
  const problem = writes ? checkLength(draft) : null;

  async function send() {
    setSending(true);
    const {done, error} = await like(member, subjectOf(part));
    setSending(false);
    setRefusal(error?.message);
    if (!done) return;
    onClose();
    if (!writes) return;
    // The conversation shows how the message fares, and takes it back if it is refused.
    open('Conversation', {userId});
    await chat.send(userId);
  }

  return (
    <Sheet
      visible
      title={t(`likeThis.${part.kind}`)}
      onClose={onClose}
      footer={
        <>
          {!!refusal && <Banner tone="danger" message={refusal} />}
          <Button
            icon={Heart}
            label={t(writes ? 'sendWithWords' : 'send')}
            busy={isSending}
            disabled={!online || !!problem}
            onPress={send}
          />
        </>
      }
    >
      {part.kind === 'value' ? (
        <RadioGroup
          label={t('whichValue')}
          options={values.map(value => ({value, label: say(`catalogue:value.${value}`)}))}
          value={part.value}
          onChange={value => setPart({kind: 'value', value})}
        />
      ) : (
        <PartView part={part} gender={gender} />
      )}
      {isPremium && (
        <TextInput
          multiline
          label={t('addWords')}
          value={draft}
          limit={MESSAGE_LENGTH.max}
          error={problem ? say(problem) : undefined}
          onChange={text => chat.type(userId, text)}
        />
      )}
      <Text variant="caption" color="muted">
        {t(isPremium ? 'theyWillSee' : 'wordsNeedPremium', {name})}
      </Text>
    </Sheet>
  );
}

/** The heart beside a photo, an answer or the values of someone who is not liked yet. */
export function LikePartButton({member, part}: PartProps): ReactNode {
  const t = useTexts('likes');
  const [isOpen, setOpen] = useState(false);
  const isLiked = member.choice === 'liked' || member.choice === 'matched';
  return (
    <>
      {!isLiked && (
        <IconButton
          variant="raised"
          icon={Heart}
          color="accent"
          label={t(`likeThis.${part.kind}`)}
          onPress={() => setOpen(true)}
        />
      )}
      {isOpen && <LikeSheet member={member} part={part} onClose={() => setOpen(false)} />}
    </>
  );
}
