export {block, blockedMembers, unblock} from './blocks.ts';
