import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type {ReactNode} from 'react';
import type {MemberFile, MemberSummary} from '#contract/moderation/views';
import {Button, Column, Row, Tag, Text} from '../../../components';
import {useFormats, useNavigate, useTexts, useTownName} from '../../../hooks';

const TONES = {
  no_profile: 'neutral',
  unapproved: 'neutral',
  approved: 'shared',
  taken_down: 'notice',
  suspended: 'danger',
  deleted: 'neutral',
} as const;

export function useWhereAndSince(): (member: MemberSummary) => string {
  const t = useTexts('moderationMember');
  const formats = useFormats();
  const townName = useTownName();
  return ({city, joinedAt}) =>
    [city && townName(city), t('joined', {date: formats.date(joinedAt)})]
      .filter(Boolean)
      .join(' · ');
}

/** `linked` adds the way to the member's file. */
export function MemberHeading({member, linked}: {member: MemberFile; linked?: boolean}): ReactNode {
  const t = useTexts('moderationMember');
  const deskTexts = useTexts('moderation');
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
