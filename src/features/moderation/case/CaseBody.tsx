import {Image} from 'expo-image';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {CaseDetails, CaseView} from '#contract/moderation/views';
import {statementOf} from '#contract/moderationNotices/statements';
import {Banner, Card, Column, radius, Row, Section, Text} from '../../../components';
import {useSay, useTexts} from '../../../hooks';
import {useIsWide} from '../shortcuts';
import {Photos, type Verdicts} from './Photos';
import {Fact} from './ProfileFacts';
import {Reports} from './Reports';
import {Revision} from './Revision';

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
  const wide = useIsWide();
  return (
    <Beside>
      <Section title={t('poseAsked')} hint={say(`verification:pose.${pose}`)}>
        <Image
          source={{uri: selfie}}
          accessibilityLabel={t('selfie')}
          contentFit="contain"
          cachePolicy="none"
          style={[styles.selfie, !wide && styles.smallSelfie]}
        />
      </Section>
      <Section title={t('compareWith')}>
        <Photos photos={member?.photos.filter(photo => photo.reviewStatus === 'approved') ?? []} />
      </Section>
    </Beside>
  );
}

function PublicReport({reason, location, explanation, senderName}: Details<'public_report'>) {
  const t = useTexts('moderationCase');
  const say = useSay();
  return (
    <Card>
      <Text variant="heading" level={2}>
        {say(`moderation:reportReason.${reason}`)}
      </Text>
      <Fact wide label={t('location')}>
        {location}
      </Fact>
      <Fact wide label={t('explanation')}>
        {explanation}
      </Fact>
      <Fact wide label={t('sender')}>
        {senderName ?? t('anonymous')}
      </Fact>
    </Card>
  );
}

function Appeal({text, notice, decidedByYou, submitted, photos, reports}: Details<'appeal'>) {
  const t = useTexts('moderationCase');
  const {title, facts} = statementOf(notice, useSay());
  return (
    <>
      {decidedByYou && <Banner message={t('decidedByYou')} />}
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
      <Reports reports={reports} />
      <Beside>
        <Photos photos={photos} />
        {submitted && <Revision submitted={submitted} approved={null} />}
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
        <Beside>
          <Photos photos={details.photos} verdicts={verdicts} onToggle={onTogglePhoto} />
          <Revision {...details} />
        </Beside>
      );
    case 'verification':
      return <Selfie {...details} member={member} />;
    case 'report':
      return <Reports reports={details.reports} />;
    case 'appeal':
      return <Appeal {...details} />;
    case 'public_report':
      return (
        <>
          <PublicReport {...details} />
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
