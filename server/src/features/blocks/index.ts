export {block, blockedMembers, hasBlocked, unblock} from './blocks.ts';
