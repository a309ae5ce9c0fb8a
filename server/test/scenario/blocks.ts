import {blockMember, getBlock, listBlocks, unblockMember} from '#contract/blocks/endpoints';
import {sample, type Scenario} from '../support/scenario.ts';
import {after, anyone, bothWays, ownSide} from '../support/ties.ts';

export const scenario: Scenario = {
  samples: [
    sample(listBlocks),
    sample(blockMember, anyone, ownSide),
    sample(getBlock, after(blockMember), ownSide),
    sample(unblockMember, after(blockMember), ownSide),
  ],

  live: stage => bothWays(stage, blockMember),
};
