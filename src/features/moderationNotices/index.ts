export {Appeal} from './Appeal';
export {NoticeList} from './NoticeList';
export {Suspension} from './Suspension';
export {useUnreadNotices} from './unread';
