import {useNavigationState} from '@react-navigation/native';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import type {ReactNode} from 'react';
import {DATE_TABS, type DateTab} from '#contract/dates/machine';
import type {DateView} from '#contract/dates/views';
import {EmptyState, PagedList, Screen, SegmentedTabs} from '../../components';
import {useNavigate, useOpeningTab, useTexts} from '../../hooks';
import {useDates} from './dateCache';
import {DateCardView} from './DateCard';
import {useProposalsToAnswer} from './live';
import {PartnerRow} from './PartnerRow';

const renderDate = (date: DateView) => (
  <DateCardView date={date} partner={<PartnerRow partner={date.partner} />} />
);

export function DatesTab(): ReactNode {
  const t = useTexts('dates');
  const {openTab} = useNavigate();
  const toAnswer = useProposalsToAnswer();
  const [tab, setTab] = useOpeningTab<DateTab>(toAnswer > 0 ? 'pending' : 'upcoming', {
    isLoading: useDates('pending').isFetching,
    // Not the focus, since coming back from one date's page is no new arrival.
    isAway: useNavigationState(({routes, index}) => routes[index]?.name !== 'Dates'),
  });
  const options = DATE_TABS.map(value => ({
    value,
    label: t(value),
    count: value === 'pending' ? toAnswer : 0,
  }));
  return (
    <Screen title={t('title')} scroll={false}>
      <PagedList
        shape="textCards"
        list={useDates(tab)}
        keyOf={({id}) => id}
        renderItem={renderDate}
        header={<SegmentedTabs options={options} value={tab} onChange={setTab} />}
        empty={
          <EmptyState
            icon={CalendarHeart}
            title={t(`${tab}Empty`)}
            message={t(`${tab}EmptyHint`)}
            action={{label: t('openMessages'), onPress: () => openTab('Messages')}}
          />
        }
      />
    </Screen>
  );
}
