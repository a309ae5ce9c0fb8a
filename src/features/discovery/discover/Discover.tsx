import CirclePause from 'lucide-react-native/icons/circle-pause';
import MapPin from 'lucide-react-native/icons/map-pin';
import {useState, type ReactNode} from 'react';
import {discover, DISCOVER_ORDERS, type DiscoverOrder} from '#contract/discovery/endpoints';
import {
  Banner,
  Chip,
  Column,
  RefreshButton,
  Row,
  Screen,
  SegmentedTabs,
  useToast,
} from '../../../components';
import {useList, useTexts} from '../../../hooks';
import {refresh} from '../../../services/http';
import {LifePlansInvitation, saveProfile} from '../../profile';
import {useProfile} from '../../auth';
import {MemberList} from './MemberList';
import {NobodyToShow} from './NobodyToShow';
import {PreferencesSheet} from './PreferencesSheet';

function PausedBanner() {
  const t = useTexts('discover');
  const toast = useToast();
  async function resume() {
    const {error} = await saveProfile({paused: false});
    if (error) toast(error.message);
  }
  const action = {label: t('resume'), onPress: resume};
  return (
    <Banner icon={CirclePause} title={t('paused')} message={t('pausedHint')} action={action} />
  );
}

/** `children` stand above the list and scroll away with it. */
export function Discover({children}: {children: ReactNode}): ReactNode {
  const t = useTexts('discover');
  const {maxDistanceKm: km, paused} = useProfile();
  const [order, setOrder] = useState<DiscoverOrder>('best');
  const [choosing, setChoosing] = useState(false);
  const members = useList(discover, {query: {order}}, {keep: DISCOVER_ORDERS.length});
  const list = {
    ...members,
    refresh() {
      members.refresh();
      refresh('introductions', 'me');
    },
  };
  const why = list.firstPage?.empty ?? {reason: 'nobody_yet', count: 0};
  const choosePreferences = () => setChoosing(true);

  return (
    <Screen
      title={t('title')}
      scroll={false}
      actions={
        <Chip
          icon={MapPin}
          label={km ? t('within', {km}) : t('anywhere')}
          onPress={choosePreferences}
        />
      }
    >
      <MemberList
        list={list}
        header={
          <>
            {paused && <PausedBanner />}
            {children}
            <Row>
              <Column grow>
                <SegmentedTabs
                  options={DISCOVER_ORDERS.map(value => ({value, label: t(value)}))}
                  value={order}
                  onChange={setOrder}
                />
              </Column>
              <RefreshButton list={list} />
            </Row>
          </>
        }
        aside={<LifePlansInvitation />}
        empty={
          <>
            <NobodyToShow why={why} onChangePreferences={choosePreferences} />
            <LifePlansInvitation />
          </>
        }
      />
      {choosing && <PreferencesSheet onClose={() => setChoosing(false)} />}
    </Screen>
  );
}
