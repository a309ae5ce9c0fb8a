import type {Page} from '@playwright/test';
import {markRead} from '#contract/chat/endpoints';
import {conversationsOf, say} from '../server/test/support/chat.ts';
import {button} from './support/screens.ts';
import {expect, test} from './support/test.ts';

const line = (page: Page, n: number) =>
  page.getByRole('group').getByText(`Line ${n}`, {exact: true});

test('a conversation stops at its first unread message, and what lies below stays unread', async ({
  world,
  openAs,
}) => {
  const [ola, jan] = [await world.approvedMember('Ola'), await world.approvedMember('Jan')];
  const {conversationId: id} = await say(ola, jan, 'Line 1');
  async function writeLines(first: number, last: number) {
    for (let n = first; n <= last; n++) await say(jan, ola, `Line ${n}`);
  }
  const readSeq = async () => (await conversationsOf(ola))[0]!.readSeq;
  await writeLines(2, 60);
  await ola.call(markRead, {params: {id}, body: {seq: 10}});

  const page = await openAs(ola, {path: `/messages/${jan.id}`});
  await expect(line(page, 11)).toBeInViewport();
  await expect(page.getByRole('heading', {name: 'New messages'})).toBeInViewport();
  await expect.poll(readSeq).toBeGreaterThan(11);
  await expect(line(page, await readSeq())).toBeInViewport();
  await expect(line(page, 10), 'earlier ones join above').toBeAttached();
  await expect(line(page, 11)).toBeInViewport();
  await expect(line(page, 5)).not.toBeInViewport();
  await expect(line(page, 60)).not.toBeInViewport();

  await button(page, 'Go to the newest message').click();
  await expect(line(page, 60)).toBeInViewport();
  await expect.poll(readSeq).toBe(60);

  // More than a screenful arrives at once.
  await page.routeWebSocket(/socket/, socket => socket.close());
  await page.route('**/api/**', route => route.abort());
  await page.reload();
  await expect(line(page, 60)).toBeInViewport();
  await writeLines(61, 95);
  await page.unroute('**/api/**');
  await expect.poll(readSeq, {timeout: 20_000}).toBeGreaterThan(61);
  await expect(line(page, 61)).toBeInViewport();
  await expect(line(page, await readSeq())).toBeInViewport();
  await expect(line(page, 95)).not.toBeInViewport();
});
