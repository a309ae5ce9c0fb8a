import ical, {ICalAlarmType, ICalEventClass} from 'ical-generator';
import type {Language} from '#contract/common/wording';
import {dateErrors} from '#contract/dates/errors';
import {endOf} from '#contract/dates/machine';
import type {Deps} from '../../services/deps.ts';
import {Refusal} from '../../services/refusal.ts';
import {say} from '../../services/say.ts';
import {REMINDER_LEAD_MS} from './reminders.ts';
import {loadDate} from './views.ts';

/** iCalendar text may hold no control character but an escaped line feed. */
function plain(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(/(?!\n)\p{Cc}/gu, ' ');
}

export async function calendarFile(
  deps: Deps,
  userId: string,
  id: string,
  language: Language,
): Promise<string> {
  const date = await loadDate(deps.db, deps, userId, id);
  if (date.status !== 'accepted') throw new Refusal(dateErrors.date_not_accepted);

  const start = new Date(date.startsAt);
  const title = say('server/dates:calendarFile.date', language);
  const name = date.partner.displayName;
  const warning = date.warning && say(`scams:${date.warning}`, language);
  const calendar = ical({prodId: {company: 'dating-service', product: 'dates', language}});
  calendar.createEvent({
    id: date.id,
    stamp: deps.clock.now(),
    class: ICalEventClass.PRIVATE,
    start,
    end: endOf(start),
    summary: name ? `${title}: ${plain(name)}` : title,
    location: plain(date.place),
    description: [date.note && plain(date.note), warning].filter(Boolean).join('\n\n'),
    alarms: [{type: ICalAlarmType.display, trigger: REMINDER_LEAD_MS / 1000}],
  });
  return calendar.toString();
}
