import {getCoins} from '#contract/billing/endpoints';
import {useList, type List} from '../../../hooks';

export function useLedger(): List<typeof getCoins> {
  return useList(getCoins, {}, {keep: 1});
}
