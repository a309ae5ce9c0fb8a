import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import type {ReportView} from '#contract/moderation/views';
import {listEarlierMessages} from '#contract/reports/evidence';
import {
  Button,
  Card,
  Column,
  Divider,
  FieldError,
  makeStyles,
  radius,
  Row,
  space,
  Text,
} from '../../../components';
import {useFormats, useList, useSay, useTexts} from '../../../hooks';
import {Photos} from './Photos';
import {ProfileFacts} from './ProfileFacts';

function Transcript({report: {id, messages, earlierMessages}}: {report: ReportView}) {
  const t = useTexts('moderationCase');
  const styles = useStyles();
  const formats = useFormats();
  const [asked, setAsked] = useState(false);
  const earlier = useList(
    listEarlierMessages,
    asked ? {params: {id}, query: {before: earlierMessages}} : null,
  );
  const loaded = [...(earlier.items ?? [])].reverse();
  const hidden = earlierMessages - loaded.length;

  function showEarlier() {
    if (!asked) setAsked(true);
    else if (earlier.items) earlier.loadMore();
    else earlier.refresh();
  }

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
          busy={earlier.isFetching}
          onPress={showEarlier}
        />
      )}
      {earlier.error && <FieldError message={earlier.error.message} />}
      {[...loaded, ...messages].map(({fromReported, kind, text, sentAt}, index) => (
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
  const {reason, text, createdAt, messages, earlierMessages, profile, photos} = report;
  const hasConversation = messages.length + earlierMessages > 0;
  const [showsProfile, setShowsProfile] = useState(isFirst && !hasConversation);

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
      {hasConversation && (
        <>
          <Divider />
          <Transcript report={report} />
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
