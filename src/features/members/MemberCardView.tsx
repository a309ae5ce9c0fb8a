import Check from 'lucide-react-native/icons/check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {createElement, memo, use} from 'react';
import {StyleSheet, View} from 'react-native';
import type {MemberCard} from '#contract/members/views';
import {Icon, Photo, PictureCard, Row, space, Tag, Text} from '../../components';
import {useSay, useTexts, useTownName} from '../../hooks';
import {CardFooter} from './cardFooter';
import {CardMarks} from './CardMarks';
import {MemberHeading} from './MemberHeading';
import {useOpenCard} from './openedCard';
import {Quote} from './Quote';
import {useActivity, useDistance, useInCommon} from './wording';

interface MemberCardViewProps {
  card: MemberCard;
  isNew?: boolean;
  /** Why this card leads its list: a tag on the photo, and a sentence in place of the values. */
  label?: string;
  note?: string;
}

/** A member in a list. All but its footer is one button, which opens their profile. */
export const MemberCardView = memo(function MemberCardView({
  card,
  isNew,
  label,
  note,
}: MemberCardViewProps) {
  const t = useTexts('members');
  const townName = useTownName();
  const openCard = useOpenCard();
  const inCommon = useInCommon(card);
  const distance = useDistance(card);
  const activity = useActivity(card);
  const say = useSay();
  const shared = note ?? card.sharedValues.map(id => say(`catalogue:value.${id}`)).join(' · ');
  const footer = use(CardFooter);
  return (
    <PictureCard
      testID="member-card"
      onPress={() => openCard(card)}
      footer={footer && createElement(footer, {card})}
      picture={
        <>
          <Photo photo={card.photo} size="card" style={styles.photo} />
          <Row wrap style={styles.overlay}>
            {label && <Tag label={label} tone="accent" />}
            {(isNew || card.newcomer) && <Tag label={t('new')} tone="accent" />}
            {card.boosted && <Tag label={t('boosted')} tone="notice" icon={Sparkles} />}
          </Row>
        </>
      }
    >
      <MemberHeading
        member={card}
        aside={inCommon}
        facts={[townName(card.city), distance, card.occupation, activity]}
      />
      {!!shared && (
        <Row gap="xs" align="flex-start">
          <View style={styles.tick}>
            <Icon icon={Check} size={16} color="shared" />
          </View>
          <Text variant="captionStrong" color="shared" style={styles.shared}>
            {shared}
          </Text>
        </Row>
      )}
      {card.quote && <Quote brief {...card.quote} gender={card.gender} />}
      <CardMarks card={card} />
    </PictureCard>
  );
});

const styles = StyleSheet.create({
  photo: {flex: 1},
  tick: {paddingTop: 2},
  shared: {flex: 1},
  overlay: {position: 'absolute', left: space.md, right: space.md, top: space.md},
});
