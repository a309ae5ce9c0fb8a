import type {ReactNode} from 'react';
import {COIN_COSTS} from '#contract/billing/rules';
import {Button, Section} from '../../../components';
import {useNavigate, useTexts} from '../../../hooks';
import {PriceList} from '../purchases/PriceList';
import type {PriceQuery} from '../purchases/usePrices';
import {useMe} from '../../auth';
import {Balance} from './Balance';
import {Boost} from './Boost';
import {Packs} from './Packs';
import {useLedger} from './useLedger';

export function Coins({prices}: {prices: PriceQuery}): ReactNode {
  const t = useTexts('coins');
  const {open} = useNavigate();
  const {profile} = useMe();
  const {firstPage} = useLedger();
  const history = (
    <Button
      variant="quiet"
      compact
      label={t('historyShort')}
      aria-label={t('history')}
      onPress={() => open('CoinHistory')}
    />
  );
  return (
    <Section
      title={t('title')}
      hint={t('uses', {boost: COIN_COSTS.boost, highlight: COIN_COSTS.highlight_date})}
    >
      <Balance shortfall={firstPage?.shortfall} action={history} />
      <PriceList query={prices}>{known => <Packs prices={known} />}</PriceList>
      {profile && <Boost until={profile.boostedUntil} />}
    </Section>
  );
}
