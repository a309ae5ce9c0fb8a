import {sql} from 'kysely';
import {NOTIFICATION_KINDS} from '#contract/notifications/kinds';
import type {Deps, Job} from '../../../services/deps.ts';
import {say} from '../../../services/say.ts';
import {seenMember} from '../../members/index.ts';
import {sentenceIn} from '../request.ts';
import {loadSubscriber, mailSubscriber, type Subscriber} from './send.ts';
import {isStillNews} from './stillNews.ts';

const LINES_LISTED = 10;

interface Batch {
  userId: string;
  batchId: string;
}

/** The latest news about each person on each screen, newest first: ten messages are one line. */
async function linesOf({db}: Deps, {id, language, wants}: Subscriber, batchId: string) {
  const latest = db
    .selectFrom('waitingNews')
    .distinctOn(['link', 'aboutId'])
    .select(['id', 'link', 'aboutId', 'text'])
    .where('userId', '=', id)
    .where('batchId', '=', batchId)
    .where(sql<boolean>`kind = any(${NOTIFICATION_KINDS.filter(kind => wants[kind])})`)
    .where(isStillNews)
    .orderBy('link')
    .orderBy('aboutId')
    .orderBy('requestedAt', 'desc')
    .orderBy('id', 'desc');
  const rows = await db
    .selectFrom(latest.as('news'))
    .select(row => ['link', 'text', seenMember(id, row.ref('news.aboutId').$notNull()).as('about')])
    .orderBy('news.id', 'desc')
    .limit(LINES_LISTED + 1)
    .execute();
  return rows.map(({link, text, about}) => ({
    link,
    sentence: sentenceIn(language, text, about?.displayName ?? ''),
  }));
}

/** Resolves to whether anything was left to tell. */
async function mailBatch(deps: Deps, {userId, batchId}: Batch): Promise<boolean> {
  const subscriber = await loadSubscriber(deps.db, userId);
  const lines = subscriber ? await linesOf(deps, subscriber, batchId) : [];
  if (!subscriber || !lines[0]) return false;

  const {publicUrl} = deps.settings;
  const {language} = subscriber;
  const paragraphs = lines
    .slice(0, LINES_LISTED)
    .map(({sentence, link}) => `${sentence}\n${publicUrl}${link}`);
  if (lines.length > LINES_LISTED) {
    paragraphs.push(`${say('server/notifications:news.more', language)}\n${publicUrl}/`);
  }
  const subject = lines[1] ? say('server/notifications:news.several', language) : lines[0].sentence;
  await mailSubscriber(deps, subscriber, {key: batchId, subject, paragraphs});
  return true;
}

const removal = ({userId, batchId}: Batch) =>
  sql`delete from waiting_news where user_id = ${userId} and batch_id = ${batchId}`;

export const mailNews: Job<Batch> = {
  name: 'mail.news',
  // Fewer at once than there are SMTP connections, so that a sign-in code never waits behind news.
  workers: 2,
  batchSize: 4,
  async run(deps, batch) {
    const mailed = await mailBatch(deps, batch);
    await sql`
      with removed as (${removal(batch)} returning user_id)
      insert into mailings (user_id, news_mailed_at)
      select user_id, ${deps.clock.now()} from removed where ${mailed} limit 1
      on conflict (user_id) do update set news_mailed_at = excluded.news_mailed_at
    `.execute(deps.db);
  },
};

/** A queue of its own, and it does not put off the member's next ordinary mail. */
export const mailUrgentNews: Job<Batch> = {
  name: 'mail.urgent-news',
  async run(deps, batch) {
    await mailBatch(deps, batch);
    await removal(batch).execute(deps.db);
  },
};
