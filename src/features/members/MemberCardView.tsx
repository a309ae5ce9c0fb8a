import Sparkles from 'lucide-react-native/icons/sparkles';
import {memo} from 'react';
import {View} from 'react-native';
import type {MemberCard} from '#contract/members/views';
import {Card, Column, makeStyles, Photo, radius, Row, space, Tag, Text} from '../../components';
import {useTexts, useTownName} from '../../hooks';
import {MemberHeading} from './MemberHeading';
import {useOpenCard} from './openedCard';
import {SharedValues} from './SharedValues';
import {useActivity, useInCommon} from './wording';

interface MemberCardViewProps {
  card: MemberCard;
  isNew?: boolean;
}

/** A member in a list. The whole card is one button, which opens their profile. */
export const MemberCardView = memo(function MemberCardView({card, isNew}: MemberCardViewProps) {
  const t = useTexts('members');
  const townName = useTownName();
  const styles = useStyles();
  const openCard = useOpenCard();
  const inCommon = useInCommon(card);
  const activity = useActivity(card);
  return (
    <Card flush testID="member-card" onPress={() => openCard(card)}>
      {/* Reversed, so that a screen reader says the name before the score on the photo. */}
      <View style={styles.reversed}>
        <Column style={styles.details}>
          <MemberHeading member={card} facts={[townName(card.city), activity]} />
          <SharedValues member={card} />
        </Column>
        <View>
          <Photo photo={card.photo} size="card" style={styles.photo} />
          <Row wrap justify="space-between" style={styles.overlay}>
            <View style={styles.score}>
              <Text variant="captionStrong" color="shared">
                {inCommon}
              </Text>
            </View>
            {isNew && <Tag label={t('new')} tone="accent" />}
            {card.boosted && <Tag label={t('boosted')} tone="notice" icon={Sparkles} />}
          </Row>
        </View>
      </View>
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
}));
