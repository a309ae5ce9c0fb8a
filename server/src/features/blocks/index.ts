export {block, blockedMembers, blockStatus, unblock} from './blocks.ts';
