import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import {memo, useDeferredValue, useMemo, useState, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import type {LikedPart} from '#contract/likes/views';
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

/** Where other features put their buttons. */
export interface ProfileSlots {
  /** Round ones, over the photo. */
  actions: (member: MemberCard) => ReactNode;
  /** The footer, which is given the Message button to place. */
  footer: (member: MemberCard, message: ReactNode) => ReactNode;
  /** Under what the two share. */
  compared: (member: MemberDetail) => ReactNode;
  /** Beside each photo and answer, and the values. */
  besidePart: (member: MemberDetail, part: LikedPart) => ReactNode;
}

interface DetailProps extends ProfileSlots {
  /** All of the profile or, until that has arrived, the card that it was opened from. */
  member: MemberDetail | MemberCard;
  whole: MemberDetail | undefined;
  onUnavailable: () => void;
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
  footer,
  compared,
  besidePart,
}: DetailProps): ReactNode {
  const t = useTexts('memberDetail');
  const say = useSay();
  const townName = useTownName();
  const styles = useStyles();
  const viewer = useProfile();
  const {displayName, photo, choice} = member;
  const activity = useActivity(member);
  const contact = useContact(member, onUnavailable);
  const photos = useMemo(() => whole?.photos ?? (photo ? [photo] : []), [whole, photo]);
  const beside = whole && ((part: LikedPart) => besidePart(whole, part));
  const [scrolled, setScrolled] = useState(false);
  return (
    <Screen
      title={displayName}
      header={null}
      scroll={false}
      footer={footer(
        member,
        <Button
          variant={choice === 'liked' || choice === 'matched' ? 'primary' : 'secondary'}
          label={t('message')}
          busy={contact.isChecking}
          onPress={() => contact.write()}
          style={styles.button}
        />,
      )}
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
          <PhotoCarousel photos={photos} beside={beside} />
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
                {compared(whole)}
                <ProfileContent profile={whole} viewer={viewer} beside={beside} />
                <AfterPaint>
                  <PlanDifferences member={whole} />
                  <StarterList member={whole} onChoose={contact.write} />
                </AfterPaint>
              </>
            ) : (
              <Spinner />
            )}
          </AfterPaint>
          <Button
            variant="quiet"
            icon={CalendarPlus}
            label={t('proposeDate')}
            onPress={contact.proposeDate}
          />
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
  button: {flexGrow: 1, minWidth: '35%'},
}));
