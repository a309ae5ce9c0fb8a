import type {Feature} from '../../services/feature.ts';
import {reconcileDeletions, reconcileLater} from './deleteAccount.ts';
import {unlinkForgottenLeavers} from './unlinkDecisions.ts';

export const feature: Feature = {
  jobs: [reconcileDeletions, unlinkForgottenLeavers],
  start: deps => reconcileDeletions.run(deps, {}).catch(() => reconcileLater(deps)),
};
