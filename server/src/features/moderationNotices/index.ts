export {fileAppeal, withdrawRestrictions} from './appeals.ts';
export {
  listNoticesOf,
  markRead,
  noticeInForce,
  noticesWithAppeals,
  presentNotice,
  suspensionOf,
  wasWarnedOf,
  type NoticeRow,
} from './readNotices.ts';
export {sendNotice} from './sendNotice.ts';
export {countUnread} from './countUnread.ts';
