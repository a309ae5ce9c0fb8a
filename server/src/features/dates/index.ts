export {calendarFile} from './calendar.ts';
export {answerDate} from './moves.ts';
export {notifyOfDate} from './announce.ts';
export {lockDate, partnerIn} from './parties.ts';
export {propose} from './propose.ts';
export type {DateRow} from './tables.ts';
export {datePage, loadDate, SHARE_PATH} from './views.ts';
