import Lock from 'lucide-react-native/icons/lock';
import {useState, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {REJECTION_REASONS} from '#contract/catalogue/ids';
import {moderationErrors} from '#contract/moderation/errors';
import {getMemberFile} from '#contract/moderation/members';
import {getCase} from '#contract/moderation/queue';
import type {CaseView} from '#contract/moderation/views';
import {Banner, Button, Column, Loaded, Photo, Row, Section, space} from '../../../components';
import {useAnnouncement, useQuery, useTexts} from '../../../hooks';
import {refresh} from '../../../services/http';
import {History} from '../members/History';
import {LookUp} from '../members/LookUp';
import {MemberHeading} from '../members/MemberHeading';
import {WarningSigns} from '../members/WarningSigns';
import {Failures} from '../queue/Failures';
import type {Review} from '../queue/useReview';
import {ReasonSheet} from '../ReasonSheet';
import {useShortcuts} from '../shortcuts';
import {CaseBody} from './CaseBody';
import {Decisions} from './Decisions';
import type {Verdicts} from './Photos';
import {SightContext, useSight} from './sight';

/** Reads an upcoming item and draws its photos out of sight, so that it opens with no wait. */
function Preload({id}: {id: string}) {
  const {data} = useQuery(getCase, {params: {id}});
  return data?.member?.photos.map(photo => (
    <Photo key={photo.id} photo={photo} size="full" style={styles.unseen} />
  ));
}

function OpenCase({view, review}: {view: CaseView; review: Review}) {
  const t = useTexts('moderation');
  const words = useTexts('moderationCase');
  const {details} = view;
  const [verdicts, setVerdicts] = useState<Verdicts>({});
  const [askingAbout, setAskingAbout] = useState<string>();
  const [foundId, setFoundId] = useState<string>();
  const found = useQuery(getMemberFile, foundId ? {params: {userId: foundId}} : null).data;
  const member = view.member ?? found ?? null;
  useAnnouncement(member?.displayName ?? undefined);

  const [attempt, setAttempt] = useState(0);
  const [waived, setWaived] = useState(false);
  const version = [member?.userId, 'reports' in details && details.reports.length, waived].join();
  const sight = useSight(version, waived);

  function loadAgain() {
    // The photos' addresses may have expired.
    refresh('records');
    setAttempt(attempt + 1);
  }
  function togglePhoto(photoId: string) {
    if (verdicts[photoId]) setVerdicts({...verdicts, [photoId]: undefined});
    else setAskingAbout(photoId);
  }
  const photos = details.kind === 'profile' ? details.photos : [];
  useShortcuts(
    Object.fromEntries(
      photos.map(({id, reviewStatus}, index) => [
        index + 1,
        reviewStatus === 'rejected' ? undefined : () => togglePhoto(id),
      ]),
    ),
  );

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Failures onOpen={review.open} />
        {review.claim.status === 'refused' && review.claim.error.code !== 'offline' && (
          <Banner
            icon={Lock}
            message={review.claim.error.message}
            action={{label: t('skip'), onPress: review.skip}}
          />
        )}
        {member && <MemberHeading member={member} linked />}
        {member && <WarningSigns member={member} />}
        <SightContext key={attempt} value={sight.report}>
          <CaseBody
            details={details}
            member={member}
            verdicts={verdicts}
            onTogglePhoto={togglePhoto}
          />
        </SightContext>
        {found && (
          <Row>
            <Button
              compact
              variant="secondary"
              label={words('someoneElse')}
              onPress={() => setFoundId(undefined)}
            />
          </Row>
        )}
        {member ? (
          <History member={member} />
        ) : (
          <Section title={words('whoIsIt')} hint={words('whoIsItHint')}>
            <LookUp onPick={setFoundId} />
          </Section>
        )}
      </ScrollView>
      {sight.incomplete && (
        <View style={styles.aboveBar}>
          <Banner tone="danger" message={words(waived ? 'photoWaived' : 'photoFailed')}>
            <Row wrap gap="sm">
              <Button compact variant="secondary" label={words('loadAgain')} onPress={loadAgain} />
              {attempt > 0 && !waived && (
                <Button
                  compact
                  variant="secondary"
                  label={words('withoutPhoto')}
                  onPress={() => setWaived(true)}
                />
              )}
            </Row>
          </Banner>
        </View>
      )}
      <Decisions {...view} member={member} verdicts={verdicts} review={review} sight={sight} />
      {askingAbout && (
        <ReasonSheet
          action="rejectPhoto"
          reasons={REJECTION_REASONS}
          onSubmit={({reason}) => void setVerdicts({...verdicts, [askingAbout]: reason})}
          onClose={() => setAskingAbout(undefined)}
        />
      )}
    </>
  );
}

function Case({id, review}: {id: string; review: Review}) {
  const t = useTexts('moderation');
  const query = useQuery(getCase, {params: {id}});
  const {data, error} = query;
  const decided = error?.code === moderationErrors.already_decided.code;
  if (data && !decided) return <OpenCase view={data} review={review} />;
  return (
    <Column style={styles.content}>
      {decided ? (
        <Banner message={error.message} action={{label: t('nextItem'), onPress: review.skip}} />
      ) : (
        <Loaded query={query}>{() => null}</Loaded>
      )}
    </Column>
  );
}

export function CasePane({review, idle}: {review: Review; idle: ReactNode}): ReactNode {
  return (
    <View style={styles.pane}>
      {review.id ? <Case key={review.id} id={review.id} review={review} /> : idle}
      {review.upcomingIds.map(id => (
        <Preload key={id} id={id} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {flex: 1},
  content: {
    paddingHorizontal: space.edge,
    paddingTop: space.md,
    paddingBottom: space.xl,
    gap: space.edge,
  },
  aboveBar: {paddingHorizontal: space.edge, paddingVertical: space.sm},
  unseen: {position: 'absolute', top: 0, width: 1, height: 1, opacity: 0},
});
