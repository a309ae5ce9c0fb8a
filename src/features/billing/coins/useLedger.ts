import {meChanged} from '#contract/account/me';
import {getCoins} from '#contract/billing/endpoints';
import {useList, useServerEvent, type List} from '../../../hooks';
import {refresh} from '../../../services/http';

export function useLedger(): List<typeof getCoins> {
  useServerEvent(meChanged, () => refresh(getCoins));
  return useList(getCoins, {}, {keep: 1});
}
