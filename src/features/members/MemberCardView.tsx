import Check from 'lucide-react-native/icons/check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {memo} from 'react';
import {View} from 'react-native';
import {VALUE_LABELS} from '#contract/catalogue/labels';
import type {MemberCard} from '#contract/members/views';
import {Card, Column, makeStyles, Photo, radius, Row, space, Tag, Text} from '../../components';
import {useNavigate} from '../../hooks';
import {MemberHeading} from './MemberHeading';
import {useTexts} from './texts';
import {useLabel} from './useLabel';
import {useActivity} from './wording';

/** A member in a list. The whole card is one button, which opens their profile. */
export const MemberCardView = memo(function MemberCardView({card}: {card: MemberCard}) {
  const t = useTexts();
  const label = useLabel();
  const styles = useStyles();
  const {open} = useNavigate();
  const activity = useActivity(card);
  return (
    <Card flush testID="member-card" onPress={() => open('Member', {userId: card.userId})}>
      {/* Reversed, so that a screen reader says the name before the score on the photo. */}
      <View style={styles.reversed}>
        <Column style={styles.details}>
          <MemberHeading member={card} facts={[card.city, activity]} />
          {card.sharedValues.length > 0 && (
            <Row wrap gap="xs">
              {card.sharedValues.map(value => (
                <Tag key={value} label={label(VALUE_LABELS[value])} tone="shared" icon={Check} />
              ))}
            </Row>
          )}
        </Column>
        <View>
          <Photo photo={card.photo} size="card" style={styles.photo} />
          <Row wrap justify="space-between" style={styles.overlay}>
            <View style={styles.score}>
              <Text variant="captionStrong" color="shared">
                {t('inCommon', {score: card.score})}
              </Text>
            </View>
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
