import {
  getDealBreakers,
  previewDealBreakers,
  setDealBreakers,
} from '#contract/dealBreakers/endpoints';
import {countHidden, loadDealBreakers, saveDealBreakers} from '../features/dealBreakers/index.ts';
import {handle} from '../services/http/route.ts';

export const routes = [
  handle(getDealBreakers, ({deps, caller}) => loadDealBreakers(deps.db, caller.userId)),
  handle(setDealBreakers, ({deps, caller, body}) => saveDealBreakers(deps.db, caller.userId, body)),
  handle(previewDealBreakers, ({deps, caller, body}) => countHidden(deps, caller.userId, body)),
];
