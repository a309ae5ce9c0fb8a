import {memo, useDeferredValue, useMemo, useState, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import type {MemberDetail} from '#contract/members/endpoints';
import type {MemberCard} from '#contract/members/views';
import {
  BackButton,
  Button,
  Column,
  makeStyles,
  Row,
  Screen,
  space,
  Spinner,
} from '../../../components';
import {useSay, useTexts, useTownName} from '../../../hooks';
import {MemberHeading} from '../MemberHeading';
import {useActivity} from '../wording';
import {useProfile} from '../../auth';
import {PhotoCarousel} from './carousel/PhotoCarousel';
import {PlanDifferences} from './match/PlanDifferences';
import {ScoreCard} from './match/ScoreCard';
import {StarterList} from './match/StarterList';
import {ProfileContent} from './ProfileContent';
import {useContact} from './useContact';

export const PHOTO_FRAME = 0.9;
/** Roughly where the photo has scrolled away and the buttons need a ground of their own. */
const BAR_SOLID_FROM = 280;

interface DetailProps {
  /** All of the profile or, until that has arrived, the card that it was opened from. */
  member: MemberDetail | MemberCard;
  whole: MemberDetail | undefined;
  onUnavailable: () => void;
  actions: (member: MemberCard) => ReactNode;
}

/** Mounts its children once the frame that it is in has been shown, so they cannot delay it. */
function AfterPaint({children}: {children: ReactNode}) {
  return useDeferredValue(true, false) && children;
}

export const Detail = memo(function Detail({
  member,
  whole,
  onUnavailable,
  actions,
}: DetailProps): ReactNode {
  const t = useTexts('memberDetail');
  const say = useSay();
  const townName = useTownName();
  const styles = useStyles();
  const viewer = useProfile();
  const {userId, displayName, photo} = member;
  const activity = useActivity(member);
  const contact = useContact(userId, onUnavailable);
  const photos = useMemo(() => whole?.photos ?? (photo ? [photo] : []), [whole, photo]);
  const [scrolled, setScrolled] = useState(false);
  return (
    <Screen
      title={displayName}
      header={null}
      scroll={false}
      footer={
        <Row wrap gap="md">
          <Button
            variant="secondary"
            label={t('proposeDate')}
            onPress={contact.proposeDate}
            style={styles.button}
          />
          <Button
            label={t('message')}
            busy={contact.isChecking}
            onPress={() => contact.write()}
            style={styles.button}
          />
        </Row>
      }
    >
      <Row style={[styles.bar, scrolled && styles.solid]}>
        <BackButton variant="raised" />
        <AfterPaint>
          <View style={styles.gap} />
          {actions(member)}
        </AfterPaint>
      </Row>
      <ScrollView
        scrollEventThrottle={64}
        onScroll={({nativeEvent}) => setScrolled(nativeEvent.contentOffset.y > BAR_SOLID_FROM)}
      >
        <View style={styles.photos}>
          <PhotoCarousel photos={photos} />
        </View>
        <Column gap="edge" style={styles.body}>
          <MemberHeading
            level={1}
            member={member}
            facts={[
              townName(member.city),
              whole ? say(`catalogue:goalPhrases.${whole.goal}`) : null,
              activity,
            ]}
          />
          <AfterPaint>
            {whole ? (
              <>
                <ScoreCard member={whole} />
                <ProfileContent profile={whole} viewer={viewer} />
                <AfterPaint>
                  <PlanDifferences member={whole} />
                  <StarterList member={whole} onChoose={contact.write} />
                </AfterPaint>
              </>
            ) : (
              <Spinner />
            )}
          </AfterPaint>
        </Column>
      </ScrollView>
    </Screen>
  );
});

const useStyles = makeStyles(colors => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    pointerEvents: 'box-none',
  },
  solid: {backgroundColor: colors.background, pointerEvents: 'auto'},
  gap: {flex: 1, pointerEvents: 'none'},
  photos: {aspectRatio: PHOTO_FRAME, backgroundColor: colors.neutralFill},
  body: {padding: space.edge},
  button: {flexGrow: 1, minWidth: '40%'},
}));
