import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {Introduction} from '#contract/introductions/endpoints';
import {Banner, Button, Column, Photo, radius, Row, Sheet, Text} from '../../components';
import {useNavigate, useOnline, useTexts, useTownName} from '../../hooks';
import {MemberHeading, SharedValues, useActivity, useInCommon, useOpenCard} from '../members';
import {useAnswer} from './useAnswer';

interface IntroductionSheetProps {
  introduction: Introduction;
  onClose: () => void;
}

export function IntroductionSheet({introduction, onClose}: IntroductionSheetProps): ReactNode {
  const {member, answer, mutual} = introduction;
  const {userId, displayName: name} = member;
  const t = useTexts('introductions');
  const townName = useTownName();
  const inCommon = useInCommon(member);
  const openCard = useOpenCard();
  const activity = useActivity(member);
  const online = useOnline();
  const {open} = useNavigate();
  const {send, sending, problem} = useAnswer(member);

  function write() {
    onClose();
    open('Conversation', {userId});
  }

  function viewProfile() {
    onClose();
    openCard(member);
  }

  const answerButton = (choice: NonNullable<typeof answer>) => ({
    busy: sending === choice,
    disabled: !online || (sending !== null && sending !== choice),
    onPress: () => send(choice),
  });

  const footer = mutual ? (
    <Button label={t('write')} onPress={write} />
  ) : (
    <>
      {problem && <Banner tone="danger" message={problem} />}
      {!answer && <Button label={t('interested')} {...answerButton('interested')} />}
      <Button variant="quiet" label={t('notForMe')} {...answerButton('not_for_me')} />
    </>
  );

  return (
    <Sheet visible title={t('sheetTitle')} onClose={onClose} footer={footer}>
      <Row gap="lg" wrap>
        <Photo photo={member.photo} size="card" style={styles.photo} />
        <Column gap="xs" style={styles.heading}>
          <MemberHeading member={member} facts={[townName(member.city), activity]} />
          <Text variant="captionStrong" color="shared">
            {inCommon}
          </Text>
        </Column>
      </Row>
      <SharedValues member={member} />
      <Button compact variant="secondary" label={t('viewProfile')} onPress={viewProfile} />
      {mutual ? (
        <Banner
          tone="shared"
          icon={HeartHandshake}
          title={t('bothInterested')}
          message={t('bothInterestedHint', {name})}
        />
      ) : (
        <Text variant="caption" color="muted" aria-live="polite">
          {t(answer ? 'waiting' : 'howItWorks', {name})}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  photo: {width: 120, height: 150, borderRadius: radius.control},
  heading: {flexGrow: 1, flexShrink: 1, flexBasis: 180},
});
