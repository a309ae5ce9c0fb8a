import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import {memo, useMemo, useState, type ReactNode} from 'react';
import {View} from 'react-native';
import type {LikedPart} from '#contract/likes/views';
import type {MemberDetail} from '#contract/members/endpoints';
import type {MemberCard} from '#contract/members/views';
import {
  BackButton,
  Button,
  COLUMN_WIDTH,
  makeStyles,
  Row,
  Screen,
  space,
  Spinner,
} from '../../../components';
import {useIsWide, useSay, useTexts, useTownName} from '../../../hooks';
import {useProfile} from '../../auth';
import {MemberHeading} from '../MemberHeading';
import {useActivity, useDistance} from '../wording';
import {AfterPaint} from './AfterPaint';
import {InCommon} from './match/InCommon';
import {PlanDifferences} from './match/PlanDifferences';
import {StarterList} from './match/StarterList';
import {ProfileView} from './ProfileView';
import {useContact} from './useContact';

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
  const wide = useIsWide();
  const {displayName, photo, choice, city, occupation, goal} = member;
  const activity = useActivity(member);
  const distance = useDistance(member);
  const contact = useContact(member, onUnavailable);
  const photos = useMemo(() => whole?.photos ?? (photo ? [photo] : []), [whole, photo]);
  const [scrolled, setScrolled] = useState(false);
  const message = (
    <Button
      variant={choice === 'liked' || choice === 'matched' ? 'primary' : 'secondary'}
      label={t('message')}
      busy={contact.isChecking}
      onPress={() => contact.write()}
      style={styles.button}
    />
  );
  return (
    <Screen
      wide
      title={displayName}
      header={null}
      scroll={false}
      footer={<View style={wide && styles.answers}>{footer(member, message)}</View>}
    >
      <Row style={[styles.bar, !wide && styles.overPhoto, scrolled && styles.solid]}>
        <BackButton variant="raised" />
        <AfterPaint>
          <View style={styles.gap} />
          {actions(member)}
        </AfterPaint>
      </Row>
      <ProfileView
        bleeds
        photos={photos}
        profile={whole}
        viewer={viewer}
        beside={whole && (part => besidePart(whole, part))}
        onScroll={({nativeEvent}) => setScrolled(nativeEvent.contentOffset.y > BAR_SOLID_FROM)}
        heading={
          <MemberHeading
            level={1}
            member={member}
            facts={[
              townName(city),
              distance,
              occupation,
              say(`catalogue:goalPhrases.${goal}`),
              activity,
            ]}
          />
        }
        shared={
          whole && (
            <>
              <InCommon member={whole} />
              {compared(whole)}
            </>
          )
        }
      >
        {whole ? (
          <AfterPaint>
            <PlanDifferences member={whole} />
            <StarterList member={whole} onChoose={contact.write} />
          </AfterPaint>
        ) : (
          <Spinner />
        )}
        <Button
          variant="quiet"
          icon={CalendarPlus}
          label={t('proposeDate')}
          onPress={contact.proposeDate}
        />
      </ProfileView>
    </Screen>
  );
});

const useStyles = makeStyles(colors => ({
  bar: {paddingHorizontal: space.lg, paddingVertical: 10, pointerEvents: 'box-none'},
  overPhoto: {position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1},
  solid: {backgroundColor: colors.background, pointerEvents: 'auto'},
  gap: {flex: 1, pointerEvents: 'none'},
  answers: {width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center'},
  button: {flexGrow: 1, minWidth: '35%'},
}));
