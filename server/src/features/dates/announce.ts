import type {Tx} from '../../services/database/database.ts';
import type {Deps, Job} from '../../services/deps.ts';
import {notificationRequested} from '../signals.ts';

interface DateNews {
  news:
    | 'proposed'
    | 'countered'
    | 'accepted'
    | 'declined'
    | 'cancelled'
    | 'severed'
    | 'reminder'
    | 'checkIn'
    | 'mutualYes';
  dateId: string;
  userId: string;
  aboutId?: string;
}

/** Never the place or the note: a notification shows on a locked screen. */
export function notifyOfDate(
  tx: Tx,
  deps: Deps,
  {news, dateId, userId, aboutId}: DateNews,
): Promise<void> {
  return deps.emit(tx, notificationRequested, {
    userId,
    aboutId,
    kind: 'dates',
    key: `date ${dateId} ${news}`,
    text: `server/dates:push.${news}`,
    link: `/dates/${dateId}`,
  });
}

/** A job, so that a suspension does not wait for a push to each of many partners. */
export const tellOfSevering: Job<{toTell: Pick<DateNews, 'dateId' | 'userId'>[]}> = {
  name: 'dates.tell-of-severing',
  run: (deps, {toTell}) =>
    deps.db.transaction().execute(async tx => {
      for (const one of toTell) await notifyOfDate(tx, deps, {...one, news: 'severed'});
    }),
};
