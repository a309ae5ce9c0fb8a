import Flag from 'lucide-react-native/icons/flag';
import {useState, type ReactNode} from 'react';
import {
  getDecidedReport,
  listDecidedReports,
  reopenReport,
  type DecidedReport,
} from '#contract/moderation/decidedReports';
import {
  Banner,
  Button,
  EmptyState,
  ListRow,
  Loaded,
  PagedList,
  RowGroup,
  Section,
  Sheet,
  useToast,
} from '../../../components';
import {
  useFormats,
  useList,
  useMutation,
  useOnline,
  useQuery,
  useSay,
  useTexts,
} from '../../../hooks';
import {Reported} from '../case/Reported';
import {desk} from '../queue/deskState';
import {MoreButton} from './MoreButton';

function ReportSheet({report, onClose}: {report: DecidedReport; onClose: () => void}) {
  const t = useTexts('moderationMember');
  const toast = useToast();
  const online = useOnline();
  const params = {id: report.id};
  const reopening = useMutation(reopenReport);
  const [refusal, setRefusal] = useState<string>();

  async function reopen() {
    const {error} = await reopening.run({params});
    if (error) return setRefusal(error.message);
    desk.actions.reopened(report.id);
    toast(t('reopened'));
    onClose();
  }

  const footer = report.outcome === 'dismissed' && (
    <>
      {!!refusal && <Banner tone="danger" message={refusal} />}
      <Button label={t('reopen')} busy={reopening.isRunning} disabled={!online} onPress={reopen} />
    </>
  );
  return (
    <Sheet visible title={t(report.outcome)} onClose={onClose} footer={footer}>
      <Loaded query={useQuery(getDecidedReport, {params})}>
        {details => <Reported {...details} />}
      </Loaded>
    </Sheet>
  );
}

interface ReportRowProps {
  report: DecidedReport;
  /** In the list of everyone's reports. */
  named?: boolean;
  onOpen: (report: DecidedReport) => void;
}

function ReportRow({report, named, onOpen}: ReportRowProps) {
  const t = useTexts('moderationMember');
  const deskTexts = useTexts('moderation');
  const say = useSay();
  const formats = useFormats();
  const {kind, outcome, decidedAt, displayName, reportReasons} = report;
  const reasons = [...new Set(reportReasons)]
    .map(each => say(`moderation:reportReason.${each}`))
    .join(', ');
  const what = deskTexts(`${kind}Item`, {count: reportReasons.length});
  return (
    <ListRow
      flush={named}
      title={named && displayName ? `${displayName}: ${reasons}` : reasons}
      subtitle={[t(outcome), what, formats.date(decidedAt)].join(' · ')}
      onPress={() => onOpen(report)}
    />
  );
}

export function MemberReports({userId}: {userId: string}): ReactNode {
  const t = useTexts('moderationMember');
  const list = useList(listDecidedReports, {query: {userId}});
  const [opened, setOpened] = useState<DecidedReport>();
  return (
    <>
      {!!(list.items?.length || list.error) && (
        <Section title={t('decidedReports')}>
          <RowGroup>
            {list.items?.map(report => (
              <ReportRow key={report.id} report={report} onOpen={setOpened} />
            ))}
          </RowGroup>
          <MoreButton list={list} />
        </Section>
      )}
      {opened && <ReportSheet report={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}

/** Everyone's, with those from outside that were never tied to a member. */
export function DecidedReports(): ReactNode {
  const t = useTexts('moderationMember');
  const [opened, setOpened] = useState<DecidedReport>();
  return (
    <>
      <PagedList
        list={useList(listDecidedReports, {query: {}})}
        keyOf={report => report.id}
        renderItem={report => <ReportRow report={report} named onOpen={setOpened} />}
        empty={
          <EmptyState icon={Flag} title={t('noReportsTitle')} message={t('noReportsMessage')} />
        }
      />
      {opened && <ReportSheet report={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}
