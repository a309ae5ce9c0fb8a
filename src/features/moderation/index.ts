export {CaseScreen} from './CaseScreen';
export {Desk} from './Desk';
export {MemberFileScreen, MemberHistory} from './members/MemberFileScreen';
