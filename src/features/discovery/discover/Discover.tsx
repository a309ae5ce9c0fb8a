import MapPin from 'lucide-react-native/icons/map-pin';
import {useState, type ReactNode} from 'react';
import {discover, DISCOVER_ORDERS, type DiscoverOrder} from '#contract/discovery/endpoints';
import {Chip, Column, RefreshButton, Row, Screen, SegmentedTabs} from '../../../components';
import {useList, useTexts} from '../../../hooks';
import {refresh} from '../../../services/http';
import {useProfile} from '../../auth';
import {AnsweredLine, useAnsweredCount} from './Answered';
import {MemberList, type FeaturedCard} from './MemberList';
import {NobodyToShow} from './NobodyToShow';
import {PreferencesSheet} from './PreferencesSheet';
import {useUnanswered} from './useUnanswered';

interface DiscoverProps {
  /** Stand above the list and scroll away with it. */
  children: ReactNode;
  /** Follows the first card. */
  aside: ReactNode;
  /** They come first after any boosted cards, and only once. */
  featured?: FeaturedCard[];
}

export function Discover({children, aside, featured = []}: DiscoverProps): ReactNode {
  const t = useTexts('discover');
  const {maxDistanceKm: km, ownCountryOnly} = useProfile();
  const [order, setOrder] = useState<DiscoverOrder>('best');
  const [choosing, setChoosing] = useState(false);
  const members = useList(discover, {query: {order}}, {keep: DISCOVER_ORDERS.length});
  const items = useUnanswered(members, featured);
  const answered = useAnsweredCount();
  const list = {
    ...members,
    items,
    refresh() {
      members.refresh();
      refresh('introductions', 'me');
    },
  };
  const why = list.lastPage?.end ?? list.firstPage?.empty ?? {reason: 'nobody_yet', count: 0};
  const afterFirstCard = (
    <>
      <AnsweredLine count={answered} />
      {aside}
    </>
  );
  const choosePreferences = () => setChoosing(true);

  return (
    <Screen
      title={t('title')}
      scroll={false}
      wide
      actions={
        <Chip
          icon={MapPin}
          label={km ? t('within', {km}) : t(ownCountryOnly ? 'myCountry' : 'anywhere')}
          onPress={choosePreferences}
        />
      }
    >
      <MemberList
        list={list}
        header={
          <>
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
        featured={featured}
        aside={afterFirstCard}
        ending={
          list.isWhole &&
          !!items?.length && (
            <NobodyToShow atEnd why={why} onChangePreferences={choosePreferences} />
          )
        }
        empty={
          <>
            <NobodyToShow atEnd={answered > 0} why={why} onChangePreferences={choosePreferences} />
            {afterFirstCard}
          </>
        }
      />
      {choosing && <PreferencesSheet onClose={() => setChoosing(false)} />}
    </Screen>
  );
}
