import Check from 'lucide-react-native/icons/check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {createElement, memo, use} from 'react';
import {StyleSheet} from 'react-native';
import type {MemberCard} from '#contract/members/views';
import {
  Column,
  Icon,
  Photo,
  PictureCard,
  Row,
  space,
  Tag,
  Text,
  useIsSideways,
} from '../../components';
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
  /** Why this card leads its list: a tag on the photo, and a sentence under the values. */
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
  const values = card.sharedValues.map(id => say(`catalogue:value.${id}`)).join(' · ');
  const footer = use(CardFooter);
  // A low window holds the whole card only if each part keeps to a line. The profile has the rest.
  const sideways = useIsSideways();
  const lines = sideways ? 1 : undefined;
  return (
    <PictureCard
      testID="member-card"
      onPress={() => openCard(card)}
      footer={footer && createElement(footer, {card})}
      picture={
        <>
          <Photo photo={card.photo} size="card" style={styles.photo} />
          <Row wrap style={sideways ? styles.underFace : styles.overlay}>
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
        lines={lines}
        facts={[townName(card.city), distance, card.occupation, activity]}
      />
      <Column gap="none">
        {!!values && (
          <Row gap="xs">
            <Icon icon={Check} size={16} color="shared" />
            <Text
              variant="captionStrong"
              color="shared"
              numberOfLines={lines}
              style={styles.values}
            >
              {values}
            </Text>
          </Row>
        )}
        {note && (
          <Text variant="caption" color="shared" numberOfLines={lines}>
            {note}
          </Text>
        )}
      </Column>
      {card.quote && <Quote lines={sideways ? 2 : 3} {...card.quote} gender={card.gender} />}
      <CardMarks card={card} />
    </PictureCard>
  );
});

const styles = StyleSheet.create({
  photo: {flex: 1},
  values: {flex: 1},
  overlay: {position: 'absolute', left: space.md, right: space.md, top: space.md},
  underFace: {position: 'absolute', left: space.xs, right: space.xs, bottom: space.xs},
});
