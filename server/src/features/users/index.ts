export {lockMembers} from './lockMembers.ts';
export {openAccount, roleOf} from './openAccount.ts';
