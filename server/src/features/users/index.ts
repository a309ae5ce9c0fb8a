export {lockMembers} from './lockMembers.ts';
export {openAccount, ownerOf, roleOf} from './openAccount.ts';
export {lockMailbox, mailboxOf} from './mailbox.ts';
