import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import CoinsIcon from 'lucide-react-native/icons/coins';
import Rocket from 'lucide-react-native/icons/rocket';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type {ReactNode} from 'react';
import type {LedgerEntry} from '#contract/billing/views';
import {EmptyState, ListRow, PagedList, Screen, Text} from '../../../components';
import {useFormats, useNavigate, useTexts} from '../../../hooks';
import {Balance} from './Balance';
import {useLedger} from './useLedger';

const ICONS = {purchase: CoinsIcon, boost: Rocket, highlight_date: CalendarHeart, refund: Undo2};

function Entry({reason, delta, createdAt}: LedgerEntry) {
  const t = useTexts('coins');
  const {date, time} = useFormats();
  const gain = delta > 0;
  return (
    <ListRow
      flush
      icon={ICONS[reason]}
      title={t(reason === 'refund' && gain ? 'refundReversed' : reason)}
      subtitle={`${date(createdAt)}, ${time(createdAt)}`}
      detail={
        <Text variant="bodyStrong" color={gain ? 'shared' : 'text'}>
          {`${gain ? '+' : '−'}${Math.abs(delta)}`}
        </Text>
      }
    />
  );
}

const keyOf = ({id}: LedgerEntry) => id;
const renderEntry = (entry: LedgerEntry) => <Entry {...entry} />;

export function CoinHistory(): ReactNode {
  const t = useTexts('coins');
  const {backTo} = useNavigate();
  const ledger = useLedger();
  return (
    <Screen title={t('history')} scroll={false}>
      <PagedList
        list={ledger}
        keyOf={keyOf}
        renderItem={renderEntry}
        header={!!ledger.items?.length && <Balance shortfall={ledger.firstPage?.shortfall} />}
        empty={
          <EmptyState
            icon={CoinsIcon}
            title={t('noHistory')}
            message={t('noHistoryHint')}
            action={{label: t('seePacks'), onPress: () => backTo('Premium', {first: 'coins'})}}
          />
        }
      />
    </Screen>
  );
}
