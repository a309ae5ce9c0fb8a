import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Radar from 'lucide-react-native/icons/radar';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {MemberFile, MemberSummary, Signal} from '#contract/moderation/views';
import {Banner, Button, Column, Photo, Row, space, Tag, Text} from '../../../components';
import {useFormats, useNavigate} from '../../../hooks';
import {useTexts} from '../texts';
import {useMemberTexts} from './texts';

const TONES = {
  no_profile: 'neutral',
  unapproved: 'neutral',
  approved: 'shared',
  taken_down: 'notice',
  suspended: 'danger',
  deleted: 'neutral',
} as const;

export function useWhereAndSince(): (member: MemberSummary) => string {
  const t = useMemberTexts();
  const formats = useFormats();
  return ({city, joinedAt}) =>
    [city, t('joined', {date: formats.date(joinedAt)})].filter(Boolean).join(' · ');
}

/** `linked` adds the way to the member's file. */
export function MemberHeading({member, linked}: {member: MemberFile; linked?: boolean}): ReactNode {
  const t = useMemberTexts();
  const deskTexts = useTexts();
  const whereAndSince = useWhereAndSince();
  const {open} = useNavigate();
  const {userId, displayName, standing, verified, timesReported} = member;
  return (
    <Column gap="xs">
      <Row wrap justify="space-between">
        <Text variant="title" level={2}>
          {displayName ?? deskTexts('noName')}
        </Text>
        {linked && (
          <Button
            compact
            variant="quiet"
            label={t('file')}
            onPress={() => open('ModerationMember', {userId})}
          />
        )}
      </Row>
      <Row wrap>
        <Tag label={t(standing)} tone={TONES[standing]} />
        {verified && <Tag label={t('verified')} tone="shared" icon={BadgeCheck} />}
        {timesReported > 0 && (
          <Tag label={t('timesReported', {count: timesReported})} tone="danger" />
        )}
        <Text variant="caption" color="muted">
          {whereAndSince(member)}
        </Text>
      </Row>
    </Column>
  );
}

function SignalBanner({signal, member}: {signal: Signal; member: MemberFile}) {
  const t = useMemberTexts();
  const {open} = useNavigate();
  switch (signal.kind) {
    case 'similar_photo':
      return (
        <Banner
          icon={Radar}
          title={t(signal.kind, {
            number: member.photos.findIndex(({id}) => id === signal.photoId) + 1,
          })}
          action={{
            label: t('otherAccount'),
            onPress: () => open('ModerationMember', {userId: signal.otherUserId}),
          }}
        >
          <Photo
            photo={signal.otherPhoto}
            size="card"
            label={t('otherPhoto')}
            style={styles.other}
          />
        </Banner>
      );
    case 'pasted_opener':
      return <Banner icon={Radar} title={t(signal.kind, {count: signal.recipients})} />;
    case 'contact_details':
      return (
        <Banner
          icon={Radar}
          title={t(signal.kind, {found: signal.found.map(kind => t(kind)).join(', ')})}
        />
      );
    case 'rejoined':
      return <Banner icon={Radar} title={t(signal.kind)} />;
  }
}

export function Signals({member}: {member: MemberFile}): ReactNode {
  if (member.signals.length === 0) return null;
  return (
    <Column gap="sm">
      {member.signals.map((signal, index) => (
        <SignalBanner key={index} signal={signal} member={member} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  other: {width: 72, height: 90, marginTop: space.xs, borderRadius: space.sm},
});
