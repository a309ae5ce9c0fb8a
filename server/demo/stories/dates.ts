import {randomUUID} from 'node:crypto';
import {DAY_MS, warsawDate} from '#contract/common/calendar';
import {acceptDate, proposeDate} from '#contract/dates/endpoints';
import {giveDateFeedback} from '#contract/dateSafety/endpoints';
import {later} from '../../src/services/clock.ts';
import type {Character, Story} from '../cast.ts';

/** Ola has a proposal to answer, a date ahead, and one behind her whose partner said yes. */
export const story: Story = async cast => {
  const {ola, jan, deps} = cast;
  const today = deps.clock.now();

  async function invite(
    from: Character,
    to: Character,
    days: number,
    place: string,
    note?: string,
  ) {
    const startsAt = `${warsawDate(later(today, days * DAY_MS))}T16:00:00Z`;
    const body = {recipientId: to.id, clientId: randomUUID(), startsAt, place, note};
    const {id} = await from.call(proposeDate, {body});
    return {params: {id}};
  }

  const met = cast.extra('man');
  const past = await cast.hoursAgo(100, async () => {
    const date = await invite(met, ola, -2, 'Botanical Garden, main gate');
    await ola.call(acceptDate, date);
    return date;
  });
  await met.call(giveDateFeedback, {...past, body: {met: true, again: true}});

  await cast.hoursAgo(20, async () => {
    const date = await invite(
      cast.extra('man'),
      ola,
      2,
      'The bookshop café on Bracka',
      'I will be by the poetry shelf.',
    );
    await ola.call(acceptDate, date);
  });
  await invite(
    cast.extra('man'),
    ola,
    4,
    'The tea room by the Planty',
    'I will order before you ask.',
  );
  await invite(cast.extra('woman'), jan, 3, 'Kościuszko Mound', 'Bring shoes you can climb in.');
};
