import Sparkles from 'lucide-react-native/icons/sparkles';
import {createElement, memo, use} from 'react';
import {View} from 'react-native';
import type {MemberCard} from '#contract/members/views';
import {
  Card,
  Column,
  makeStyles,
  Photo,
  radius,
  Row,
  space,
  Tag,
  Text,
  Touchable,
} from '../../components';
import {useTexts, useTownName} from '../../hooks';
import {CardFooter} from './cardFooter';
import {CardMarks} from './CardMarks';
import {MemberHeading} from './MemberHeading';
import {useOpenCard} from './openedCard';
import {SharedValues} from './SharedValues';
import {useActivity, useDistance, useInCommon} from './wording';

interface MemberCardViewProps {
  card: MemberCard;
  isNew?: boolean;
  /** Why this card leads its list: a tag on the photo, and a sentence. */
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
  const styles = useStyles();
  const openCard = useOpenCard();
  const inCommon = useInCommon(card);
  const distance = useDistance(card);
  const activity = useActivity(card);
  const footer = use(CardFooter);
  return (
    <Card flush>
      {/* Reversed, so that a screen reader says the name before the score on the photo. */}
      <Touchable testID="member-card" style={styles.reversed} onPress={() => openCard(card)}>
        <Column style={styles.details}>
          <MemberHeading member={card} facts={[townName(card.city), distance, activity]} />
          <SharedValues member={card} />
          {note && (
            <Text variant="captionStrong" color="shared">
              {note}
            </Text>
          )}
          <CardMarks card={card} />
        </Column>
        <View>
          <Photo photo={card.photo} size="card" style={styles.photo} />
          <Row wrap justify="space-between" style={styles.overlay}>
            <View style={styles.score}>
              <Text variant="captionStrong" color="shared">
                {inCommon}
              </Text>
            </View>
            {label && <Tag label={label} tone="accent" />}
            {(isNew || card.newcomer) && <Tag label={t('new')} tone="accent" />}
            {card.boosted && <Tag label={t('boosted')} tone="notice" icon={Sparkles} />}
          </Row>
        </View>
      </Touchable>
      {footer && <View style={styles.footer}>{createElement(footer, {card})}</View>}
    </Card>
  );
});

const useStyles = makeStyles(colors => ({
  reversed: {flexDirection: 'column-reverse'},
  photo: {width: '100%', aspectRatio: 0.95},
  overlay: {position: 'absolute', left: space.md, right: space.md, bottom: space.md},
  score: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  details: {padding: space.lg},
  footer: {paddingHorizontal: space.lg, paddingBottom: space.lg},
}));
