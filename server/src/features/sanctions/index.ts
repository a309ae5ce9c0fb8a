export {accountsSql, currentAccountSql} from './formerMembers.ts';
export {lift, suspend, type Act, type Sanction} from './suspension.ts';
export {restore, takeDown} from './takeDown.ts';
