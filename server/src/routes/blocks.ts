import {blockMember, getBlock, listBlocks, unblockMember} from '#contract/blocks/endpoints';
import {block, blockedMembers, blockStatus, unblock} from '../features/blocks/index.ts';
import {handle} from '../services/http/route.ts';

export const routes = [
  handle(listBlocks, ({deps, caller, query}) => blockedMembers(deps, caller.userId, query.cursor)),
  handle(getBlock, ({deps, caller, params}) => blockStatus(deps, caller.userId, params.userId)),
  handle(blockMember, ({deps, caller, params}) => block(deps, caller.userId, params.userId)),
  handle(unblockMember, ({deps, caller, params}) => unblock(deps, caller.userId, params.userId)),
];
