import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import type {EvidenceMessage, ReportView} from '#contract/moderation/views';
import {
  Button,
  Card,
  Column,
  Divider,
  makeStyles,
  radius,
  Row,
  space,
  Text,
} from '../../../components';
import {useFormats, useSay, useTexts} from '../../../hooks';
import {Photos} from './Photos';
import {ProfileFacts} from './ProfileFacts';

const MESSAGES_AT_A_TIME = 40;

function Transcript({messages}: {messages: EvidenceMessage[]}) {
  const t = useTexts('moderationCase');
  const styles = useStyles();
  const formats = useFormats();
  const [hidden, setHidden] = useState(Math.max(0, messages.length - MESSAGES_AT_A_TIME));

  return (
    <Column gap="sm">
      <Text variant="captionStrong" level={3}>
        {t('conversation')}
      </Text>
      {hidden > 0 && (
        <Button
          compact
          variant="quiet"
          label={t('earlier', {hidden})}
          onPress={() => setHidden(Math.max(0, hidden - MESSAGES_AT_A_TIME))}
        />
      )}
      {messages.slice(hidden).map(({fromReported, kind, text, sentAt}, index) => (
        <View
          key={hidden + index}
          style={[styles.bubble, fromReported ? styles.reported : styles.reporter]}
        >
          <Text variant="tiny" color="muted">
            {t(fromReported ? 'reported' : 'reporter')} · {formats.shortDate(sentAt)},{' '}
            {formats.time(sentAt)}
          </Text>
          {kind !== 'text' && <Text variant="bodyStrong">{t(kind)}</Text>}
          {!!text && <Text selectable>{text}</Text>}
        </View>
      ))}
    </Column>
  );
}

function ReportCard({report, isFirst}: {report: ReportView; isFirst: boolean}) {
  const t = useTexts('moderationCase');
  const say = useSay();
  const formats = useFormats();
  const {reason, text, createdAt, messages, profile, photos} = report;
  const [showsProfile, setShowsProfile] = useState(isFirst && messages.length === 0);

  return (
    <Card>
      <Row wrap justify="space-between" align="baseline">
        <Text variant="heading" level={2}>
          {say(`moderation:reportReason.${reason}`)}
        </Text>
        <Text variant="caption" color="muted">
          {formats.dayAndTime(createdAt)}
        </Text>
      </Row>
      {!!text && <Text selectable>{text}</Text>}
      {messages.length > 0 && (
        <>
          <Divider />
          <Transcript messages={messages} />
        </>
      )}
      {profile && showsProfile && (
        <>
          <Divider />
          <Photos photos={photos} />
          <ProfileFacts content={profile} />
        </>
      )}
      {profile && (
        <Button
          compact
          variant="quiet"
          aria-expanded={showsProfile}
          label={t(showsProfile ? 'hideFrozen' : 'showFrozen')}
          onPress={() => setShowsProfile(!showsProfile)}
        />
      )}
    </Card>
  );
}

export function Reports({reports}: {reports: ReportView[]}): ReactNode {
  return reports.map((report, index) => (
    <ReportCard key={report.id} report={report} isFirst={index === 0} />
  ));
}

const useStyles = makeStyles(colors => ({
  bubble: {
    maxWidth: '88%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  reported: {alignSelf: 'flex-start', backgroundColor: colors.accentFill},
  reporter: {alignSelf: 'flex-end', backgroundColor: colors.neutralFill},
}));
