export {accountsOf, accountsSql, currentAccountOf} from './formerMembers.ts';
export {lift, suspend, type Act} from './suspension.ts';
export {restore, takeDown} from './takeDown.ts';
