import Heart from 'lucide-react-native/icons/heart';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import X from 'lucide-react-native/icons/x';
import {useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {Choice, MemberCard} from '#contract/members/views';
import {Button, Column, IconButton, Row, Tag, useToast} from '../../components';
import {useNavigate, useOnline, useTexts} from '../../hooks';
import {CardFooter} from '../members';
import {useChoose, type Outcome} from './useChoose';

const MARKS = {
  liked: {tone: 'accent', icon: Heart},
  passed: {tone: 'neutral', icon: X},
  matched: {tone: 'shared', icon: HeartHandshake},
} as const;

/** The props of a button that answers this member. One answer is on its way at a time. */
function useAnswering({userId}: MemberCard) {
  const toast = useToast();
  const online = useOnline();
  // Cards are recycled, so this names the member whom it is about.
  const [sending, setSending] = useState<{userId: string; name: string}>();
  const current = sending?.userId === userId ? sending.name : undefined;
  return (name: string, answer: () => Promise<Outcome>) => ({
    busy: current === name,
    disabled: !online || (current !== undefined && current !== name),
    async onPress() {
      if (current) return;
      setSending({userId, name});
      const {error} = await answer();
      setSending(undefined);
      if (error) toast(error.message);
    },
  });
}

function ChoiceMade({card, choice}: {card: MemberCard; choice: Choice}) {
  const t = useTexts('likes');
  const {open} = useNavigate();
  const {undo} = useChoose();
  const answering = useAnswering(card);
  const action =
    choice === 'matched'
      ? {label: t('openMatch'), onPress: () => open('Match', {userId: card.userId})}
      : {label: t('undo'), ...answering('undo', () => undo(card, choice))};
  return (
    <Row wrap justify="space-between">
      <Tag label={t(`mark.${choice}`)} {...MARKS[choice]} />
      <Button compact variant="quiet" {...action} />
    </Row>
  );
}

interface ChoiceButtonsProps {
  card: MemberCard;
  /** A profile's Message button, which takes the larger place beside Like. */
  children?: ReactNode;
}

/** "Not for me" and Like, or what was chosen with a way to undo it. */
export function ChoiceButtons({card, children}: ChoiceButtonsProps): ReactNode {
  const t = useTexts('likes');
  const {like, pass} = useChoose();
  const answering = useAnswering(card);
  if (card.choice) {
    return (
      <Column gap="xs">
        <ChoiceMade card={card} choice={card.choice} />
        {children}
      </Column>
    );
  }

  const passing = {label: t('pass'), ...answering('pass', () => pass(card))};
  const {busy: isPassing, ...roundButton} = passing;
  return (
    <Row wrap>
      {children ? (
        <IconButton
          {...roundButton}
          variant="raised"
          icon={X}
          color={isPassing ? 'muted' : 'text'}
        />
      ) : (
        <Button {...passing} variant="secondary" style={styles.button} />
      )}
      {children}
      <Button
        {...answering('like', () => like(card))}
        icon={Heart}
        label={t('like')}
        style={styles.button}
      />
    </Row>
  );
}

/** Gives every member's card inside it the buttons. */
export function WithChoices({children}: {children: ReactNode}): ReactNode {
  return <CardFooter value={ChoiceButtons}>{children}</CardFooter>;
}

const styles = StyleSheet.create({button: {flexGrow: 1, minWidth: '35%'}});
