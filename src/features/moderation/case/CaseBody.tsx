import {Image} from 'expo-image';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {CaseDetails, CaseView} from '#contract/moderation/views';
import {statementOf} from '#contract/moderationNotices/statements';
import {Banner, Card, Column, radius, Row, Section} from '../../../components';
import {useFormats, useSay, useTexts} from '../../../hooks';
import {Note} from '../members/Notes';
import {useFitsDesk} from '../shortcuts';
import {Photos, type Verdicts} from './Photos';
import {Fact} from './ProfileFacts';
import {Reported} from './Reported';
import {Revision} from './Revision';
import {useMustBeSeen} from './sight';

type Details<Kind> = Extract<CaseDetails, {kind: Kind}>;

/** Two columns where there is room, so that an item can be judged without scrolling. */
function Beside({children: [first, second]}: {children: [ReactNode, ReactNode]}) {
  return (
    <Row wrap gap="edge" align="flex-start">
      <Column style={styles.first}>{first}</Column>
      <Column gap="edge" style={styles.second}>
        {second}
      </Column>
    </Row>
  );
}

function Selfie({pose, selfie, member}: Details<'verification'> & Pick<CaseView, 'member'>) {
  const t = useTexts('moderationCase');
  const say = useSay();
  const wide = useFitsDesk();
  const onSettled = useMustBeSeen();
  return (
    <Beside>
      <Section title={t('poseAsked')} hint={say(`verification:pose.${pose}`)}>
        <Image
          source={{uri: selfie}}
          accessibilityLabel={t('selfie')}
          contentFit="contain"
          cachePolicy="none"
          loading="eager"
          onLoad={() => onSettled(true)}
          onError={() => onSettled(false)}
          style={[styles.selfie, !wide && styles.smallSelfie]}
        />
      </Section>
      <Section title={t('compareWith')}>
        <Photos photos={member?.photos.filter(photo => photo.reviewStatus === 'approved') ?? []} />
      </Section>
    </Beside>
  );
}

function EarlierBirthDates({dates}: {dates: string[]}) {
  const t = useTexts('moderationCase');
  const formats = useFormats();
  if (dates.length === 0) return null;
  const earlier = dates.map(date => formats.calendarDate(date)).join(', ');
  return <Banner icon={CalendarClock} message={t('birthDateChanged', {earlier})} />;
}

function Appeal(appeal: Details<'appeal'>) {
  const {text, notice, decidedByYou, submitted, approved, photos, reports, publicReport} = appeal;
  const t = useTexts('moderationCase');
  const {title, facts} = statementOf(notice, useSay());
  return (
    <>
      {decidedByYou && <Banner message={t('decidedByYou')} />}
      <EarlierBirthDates dates={appeal.earlierBirthDates} />
      <Card>
        <Fact wide label={t('appealText')}>
          {text}
        </Fact>
      </Card>
      <Card>
        <Fact wide label={t('decision')}>
          {title}
        </Fact>
        {facts.map(fact => (
          <Fact key={fact.label} wide label={fact.label}>
            {fact.text}
          </Fact>
        ))}
      </Card>
      <Reported {...(publicReport ?? {kind: 'report', reports})} />
      <Beside>
        <Photos photos={photos} />
        {submitted && <Revision submitted={submitted} approved={approved} />}
      </Beside>
    </>
  );
}

export function CurrentProfile({member}: Pick<CaseView, 'member'>): ReactNode {
  if (!member?.profile) return null;
  return (
    <Beside>
      <Photos photos={member.photos} />
      <Revision submitted={member.profile} approved={null} />
    </Beside>
  );
}

interface CaseBodyProps extends Pick<CaseView, 'details' | 'member'> {
  verdicts: Verdicts;
  onTogglePhoto: (photoId: string) => void;
}

/** What there is to judge in an item of each kind. */
export function CaseBody({details, member, verdicts, onTogglePhoto}: CaseBodyProps): ReactNode {
  const t = useTexts('moderationCase');
  switch (details.kind) {
    case 'profile':
      return (
        <>
          <EarlierBirthDates dates={details.earlierBirthDates} />
          {details.notes.length > 0 && (
            <Section title={t('beforeThisEdit')}>
              {details.notes.map(note => (
                <Note key={note.id} note={note} />
              ))}
            </Section>
          )}
          <Beside>
            <Photos photos={details.photos} verdicts={verdicts} onToggle={onTogglePhoto} />
            <Revision {...details} />
          </Beside>
        </>
      );
    case 'verification':
      return <Selfie {...details} member={member} />;
    case 'report':
      return <Reported {...details} />;
    case 'appeal':
      return <Appeal {...details} />;
    case 'public_report':
      return (
        <>
          <Reported {...details} />
          <CurrentProfile member={member} />
        </>
      );
    case 'signal':
      return (
        <>
          <Banner tone="neutral" message={t('signalOnly')} />
          <CurrentProfile member={member} />
        </>
      );
  }
}

const styles = StyleSheet.create({
  first: {flexGrow: 1, flexShrink: 1, flexBasis: 340},
  second: {flexGrow: 2, flexShrink: 1, flexBasis: 400},
  selfie: {width: '100%', maxWidth: 320, aspectRatio: 4 / 5, borderRadius: radius.control},
  // Leaves room on a phone for the photos that it is compared with.
  smallSelfie: {maxWidth: 200},
});
