import type {ReactNode} from 'react';
import type {Notice} from '#contract/moderationNotices/endpoints';
import {statementOf} from '#contract/moderationNotices/statements';
import {Card, Column, Row, Tag, Text} from '../../components';
import {useFormats, useSay, useTexts} from '../../hooks';

const APPEAL_TONES = {
  pending: 'notice',
  accepted: 'shared',
  refused: 'danger',
  lapsed: 'neutral',
} as const;

interface NoticeCardProps {
  notice: Notice;
  isNew?: boolean;
  children?: ReactNode;
}

export function NoticeCard({notice, isNew, children}: NoticeCardProps): ReactNode {
  const t = useTexts('moderationNotices');
  const formats = useFormats();
  const say = useSay();
  const {title, effect, facts, grounds} = statementOf(notice, say);
  const {appeal, report} = notice;
  const reported = report && {
    label: t('phrase.yourReport'),
    text: [
      report.displayName,
      say(`moderation:reportReason.${report.reason}`),
      formats.dayAndTime(report.sentAt),
    ]
      .filter(Boolean)
      .join(' · '),
  };
  return (
    <Card>
      <Column gap="xs">
        <Row wrap justify="space-between">
          <Text variant="caption" color="muted">
            {formats.date(notice.createdAt)}
          </Text>
          {isNew && <Tag label={t('unread')} tone="accent" />}
        </Row>
        <Text variant="name" level={2}>
          {title}
        </Text>
        <Text>{effect}</Text>
      </Column>
      {(reported ? [reported, ...facts] : facts).map(({label, text}) => (
        <Column key={label} gap="none">
          <Text variant="caption" color="muted">
            {label}
          </Text>
          <Text variant="bodyStrong">{text}</Text>
        </Column>
      ))}
      {appeal && appeal !== 'possible' && (
        <Row>
          <Tag label={t(appeal)} tone={APPEAL_TONES[appeal]} />
        </Row>
      )}
      {children}
      {!!grounds && (
        <Text variant="caption" color="muted">
          {grounds}
        </Text>
      )}
    </Card>
  );
}
