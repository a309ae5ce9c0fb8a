import type {Tx} from '../../services/database/database.ts';
import type {Deps, Job} from '../../services/deps.ts';
import {appendDateNews} from '../chat/index.ts';
import {partnerIn} from './parties.ts';
import {notificationRequested} from '../signals.ts';

interface DatePush {
  news:
    | 'proposed'
    | 'countered'
    | 'accepted'
    | 'declined'
    | 'withdrawn'
    | 'cancelled'
    | 'severed'
    | 'explained'
    | 'reminder'
    | 'checkIn'
    | 'mutualYes';
  dateId: string;
  userId: string;
  aboutId?: string;
}

const CANNOT_WAIT: DatePush['news'][] = ['cancelled', 'severed', 'reminder', 'checkIn'];

/** Never the place or the note: a notification shows on a locked screen. */
export function notifyOfDate(
  tx: Tx,
  deps: Deps,
  {news, dateId, userId, aboutId}: DatePush,
): Promise<void> {
  return deps.emit(tx, notificationRequested, {
    userId,
    aboutId,
    kind: 'dates',
    key: `date ${dateId} ${news}`,
    text: `server/dates:push.${news}`,
    link: `/dates/${dateId}`,
    mail: CANNOT_WAIT.includes(news) ? 'atOnce' : undefined,
  });
}

/** A job, so that a suspension neither waits for each of many partners nor locks them. */
export const tellOfSevering: Job<{toTell: {dateId: string; userId: string; clientId?: string}[]}> =
  {
    name: 'dates.tell-of-severing',
    async run(deps, {toTell}) {
      for (const {dateId, userId, clientId} of toTell) {
        await deps.db.transaction().execute(async tx => {
          const date = await tx
            .selectFrom('dates')
            .selectAll()
            .where('id', '=', dateId)
            .executeTakeFirst();
          // Both members have left since.
          if (!date) return;
          await appendDateNews(tx, deps, {
            conversationId: date.conversationId,
            senderId: partnerIn(date, userId),
            clientId,
            content: {kind: 'date_severed', dateId},
          });
          await notifyOfDate(tx, deps, {news: 'severed', dateId, userId});
        });
      }
    },
  };
