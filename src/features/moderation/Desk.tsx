import Inbox from 'lucide-react-native/icons/inbox';
import Settings from 'lucide-react-native/icons/settings';
import {useState, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {
  Column,
  EmptyState,
  IconButton,
  makeStyles,
  RadioGroup,
  Row,
  Screen,
  SegmentedTabs,
  space,
} from '../../components';
import {useNavigate, useTexts} from '../../hooks';
import {useMe} from '../auth';
import {CasePane} from './case/CasePane';
import {DecidedReports} from './members/DecidedReports';
import {AuditLog} from './members/History';
import {LookUp} from './members/LookUp';
import {Failures} from './queue/Failures';
import {KindFilter} from './queue/KindFilter';
import {QueueList} from './queue/QueueList';
import {useQueue, useQueueReloading} from './queue/useQueue';
import {useReview} from './queue/useReview';
import {ShortcutHelp} from './ShortcutHelp';
import {useFitsDesk} from './shortcuts';

const SECTIONS = ['queue', 'members', 'log'] as const;
const LOGS = ['decisions', 'decidedReports'] as const;
const LIST_WIDTH = 360;
const READING_WIDTH = 720;

/** The queue beside its open item. */
function WideQueue({tabs}: {tabs: ReactNode}) {
  const t = useTexts('moderation');
  const styles = useStyles();
  const queue = useQueue();
  const review = useReview(queue.items);
  const idle = (
    <Column style={styles.content}>
      <Failures onOpen={review.open} />
      {review.upcomingIds.length > 0 && (
        <EmptyState
          icon={Inbox}
          title={t('idleTitle')}
          message={t('idleMessage')}
          action={{label: t('start'), onPress: review.skip}}
        />
      )}
    </Column>
  );
  return (
    <>
      <Row gap="none" align="flex-start">
        {tabs}
        <Column grow>
          <KindFilter queue={queue} />
        </Column>
      </Row>
      <View style={styles.panes}>
        <View style={styles.list}>
          <QueueList queue={queue} openId={review.id} onOpen={review.open} />
        </View>
        <CasePane review={review} idle={idle} />
      </View>
    </>
  );
}

function NarrowQueue() {
  const {open} = useNavigate();
  const queue = useQueue();
  const onOpen = (id: string) => open('ModerationCase', {id});
  return (
    <>
      <KindFilter queue={queue} />
      <QueueList queue={queue} onOpen={onOpen}>
        <Failures onOpen={onOpen} />
      </QueueList>
    </>
  );
}

function Log() {
  const t = useTexts('moderationMember');
  const styles = useStyles();
  const [shown, setShown] = useState<(typeof LOGS)[number]>('decisions');
  return (
    <>
      <View style={styles.tabs}>
        <RadioGroup
          label={t('history')}
          hideLabel
          options={LOGS.map(value => ({value, label: t(value)}))}
          value={shown}
          onChange={setShown}
        />
      </View>
      {shown === 'decisions' ? <AuditLog /> : <DecidedReports />}
    </>
  );
}

export function Desk(): ReactNode {
  const t = useTexts('moderation');
  const styles = useStyles();
  const {open} = useNavigate();
  const {profile} = useMe();
  const wide = useFitsDesk();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('queue');
  useQueueReloading();

  const tabs = (
    <View style={[styles.tabs, wide && styles.tabsOfList]}>
      <SegmentedTabs
        options={SECTIONS.map(value => ({value, label: t(value)}))}
        value={section}
        onChange={setSection}
      />
    </View>
  );
  const actions = (
    <>
      {wide && <ShortcutHelp />}
      {!profile && (
        <IconButton icon={Settings} label={t('settings')} onPress={() => open('Settings')} />
      )}
    </>
  );

  return (
    <Screen title={t('title')} actions={actions} scroll={false} wide>
      {section === 'queue' && wide ? (
        <WideQueue tabs={tabs} />
      ) : (
        <View style={styles.single}>
          {tabs}
          {section === 'queue' && <NarrowQueue />}
          {section === 'log' && <Log />}
          {section === 'members' && (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              <LookUp onPick={userId => open('ModerationMember', {userId})} />
            </ScrollView>
          )}
        </View>
      )}
    </Screen>
  );
}

const useStyles = makeStyles(colors => ({
  panes: {flex: 1, flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.divider},
  list: {
    width: LIST_WIDTH,
    paddingTop: space.md,
    borderRightWidth: 1,
    borderRightColor: colors.divider,
  },
  single: {flex: 1, maxWidth: READING_WIDTH},
  tabs: {paddingHorizontal: space.edge, paddingBottom: space.md},
  tabsOfList: {width: LIST_WIDTH},
  content: {paddingHorizontal: space.edge, paddingBottom: space.xl, gap: space.edge},
}));
