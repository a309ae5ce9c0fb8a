import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import {useDeferredValue, useState, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {GOAL_PHRASES} from '#contract/catalogue/labels';
import {commonErrors} from '#contract/common/errors';
import {getMember, type MemberDetail} from '#contract/members/endpoints';
import type {MemberCard} from '#contract/members/views';
import {
  BackButton,
  Button,
  Column,
  EmptyState,
  ErrorState,
  IconButton,
  makeStyles,
  radius,
  Row,
  Screen,
  Skeleton,
  space,
  Spinner,
} from '../../components';
import {useNavigate, useQuery, useSay, type Query} from '../../hooks';
import {MemberHeading, useActivity, useOpenedCard} from '../members';
import {useProfile} from '../profile';
import {PhotoCarousel} from './carousel/PhotoCarousel';
import {ProfileContent} from './content';
import {PlanDifferences, Starters} from './match/MatchExplained';
import {ScoreCard} from './match/ScoreCard';

import {useTexts} from './texts';
import {useContact} from './useContact';

const PROFILES_KEPT = 30;
const PHOTO_FRAME = 0.9;
/** Roughly where the photo has scrolled away and the buttons need a ground of their own. */
const BAR_SOLID_FROM = 280;

export function useMember(userId: string): Query<MemberDetail> {
  return useQuery(getMember, {params: {userId}}, {keep: PROFILES_KEPT});
}

interface MemberProfileProps {
  userId: string;
  query: Query<MemberDetail>;
  /** Round buttons of other features, over the photo. */
  actions: ReactNode;
  onOpenMenu: () => void;
}

interface DetailProps extends MemberProfileProps {
  /** All of the profile or, until that has arrived, the card that it was opened from. */
  member: MemberDetail | MemberCard;
}

function Detail({member, query, actions, onOpenMenu}: DetailProps) {
  // The first frame answers the tap with what the card showed, and the rest follows it.
  const hasAnswered = useDeferredValue(true, false);
  const detail = hasAnswered ? query.data : undefined;
  const t = useTexts();
  const say = useSay();
  const styles = useStyles();
  const viewer = useProfile();
  const activity = useActivity(member);
  const contact = useContact(member.userId, query.refetch);
  const [scrolled, setScrolled] = useState(false);
  return (
    <Screen
      title={member.displayName}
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
        <View style={styles.gap} />
        {hasAnswered && actions}
        <IconButton icon={Ellipsis} variant="raised" label={t('more')} onPress={onOpenMenu} />
      </Row>
      <ScrollView
        scrollEventThrottle={64}
        onScroll={({nativeEvent}) => setScrolled(nativeEvent.contentOffset.y > BAR_SOLID_FROM)}
      >
        <View style={styles.photos}>
          <PhotoCarousel photos={detail?.photos ?? (member.photo ? [member.photo] : [])} />
        </View>
        <Column gap="edge" style={styles.body}>
          <MemberHeading
            level={1}
            member={member}
            facts={[member.city, detail ? say(GOAL_PHRASES[detail.goal]) : null, activity]}
          />
          {detail ? (
            <>
              <ScoreCard member={detail} />
              <ProfileContent profile={detail} viewer={viewer} />
              <PlanDifferences member={detail} />
              <Starters member={detail} onChoose={contact.write} />
            </>
          ) : (
            hasAnswered && <Spinner />
          )}
        </Column>
      </ScrollView>
    </Screen>
  );
}

export function MemberProfile(props: MemberProfileProps): ReactNode {
  const t = useTexts();
  const {openTab} = useNavigate();
  const {data, error, refetch} = props.query;
  const card = useOpenedCard(props.userId);
  const member = data ?? (error ? undefined : card);
  if (member) return <Detail {...props} member={member} />;
  return (
    <Screen title={t('title')}>
      {error?.code === commonErrors.unavailable.code ? (
        <EmptyState
          icon={UserRoundX}
          title={error.message}
          message={t('unavailableHint')}
          action={{label: t('openDiscover'), onPress: () => openTab('Discover')}}
        />
      ) : error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <>
          <Skeleton aspectRatio={PHOTO_FRAME} borderRadius={radius.card} />
          <Spinner />
        </>
      )}
    </Screen>
  );
}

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
  gap: {flex: 1},
  photos: {aspectRatio: PHOTO_FRAME, backgroundColor: colors.neutralFill},
  body: {padding: space.edge},
  button: {flexGrow: 1, minWidth: '40%'},
}));
