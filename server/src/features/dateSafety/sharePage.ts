import type {FastifyReply, FastifyRequest} from 'fastify';
import {legibleText} from '#contract/common/text';
import {LOCALES, type Language, type TextKey} from '#contract/common/wording';
import {endOf} from '#contract/dates/machine';
import {checkInState, shareExpiry} from '#contract/dateSafety/endpoints';
import type {Deps} from '../../services/deps.ts';
import {html, type Html} from '../../services/pages/html.ts';
import {pageLanguage, renderPage} from '../../services/pages/renderPage.ts';
import {say} from '../../services/say.ts';

const REFRESH_SECONDS = 60;

/** All that a trusted person learns. The date's status and the other member are never read. */
interface SharedDate {
  firstName: string;
  place: string;
  startsAt: Date;
  timeZone: string;
  checkedInAt: Date | null;
}

async function findSharedDate({db, clock}: Deps, token: string): Promise<SharedDate | null> {
  if (!/^[\w-]+$/.test(token)) return null;
  const row = await db
    .selectFrom('dateSafety')
    .innerJoin('dates', 'dates.id', 'dateSafety.dateId')
    .innerJoin('profiles', 'profiles.userId', 'dateSafety.userId')
    .innerJoin('profileRevisions', 'profileRevisions.id', 'profiles.latestRevisionId')
    .select(['displayName', 'place', 'startsAt', 'shareTimeZone as timeZone', 'checkedInAt'])
    .where('shareToken', '=', token)
    .$narrowType<{timeZone: string}>()
    .executeTakeFirst();
  if (!row || clock.now() >= shareExpiry(row.startsAt)) return null;
  const {displayName, ...shared} = row;
  return {...shared, firstName: displayName.replace(/\s.*/s, '')};
}

function describe(date: SharedDate, language: Language, now: Date): Html {
  const {firstName, startsAt, checkedInAt, timeZone} = date;
  const format = new Intl.DateTimeFormat(LOCALES[language].locale, {
    timeZone,
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    hour: '2-digit',
    minute: '2-digit',
    timeZoneName: 'short',
  });
  const values = {
    name: firstName,
    due: format.format(endOf(startsAt)),
    at: format.format(checkedInAt ?? now),
    until: format.format(shareExpiry(startsAt)),
  };
  const t = (key: TextKey) => say(key, language, values);
  const [tone, heading, detail] = {
    not_started: ['card', t('server/dateSafety:notStarted'), t('server/dateSafety:expected')],
    awaited: ['card', t('server/dateSafety:awaited'), t('server/dateSafety:expected')],
    safe: ['good', t('server/dateSafety:safe'), t('server/dateSafety:checkedIn')],
    overdue: ['warning', t('server/dateSafety:overdue'), t('server/dateSafety:missed')],
  }[checkInState(startsAt, checkedInAt !== null, now)];

  return html`<section class="${tone}" role="status">
      <h2>${heading}</h2>
      <p>${detail}</p>
    </section>
    <section class="card">
      <p>
        <span class="muted">${t('server/dateSafety:when')}</span><br /><strong
          >${format.format(startsAt)}</strong
        >
      </p>
      <p>
        <span class="muted">${t('server/dateSafety:where')}</span><br /><strong
          >${legibleText(date.place)}</strong
        >
      </p>
    </section>
    <p class="muted">${t('server/dateSafety:about')}</p>`;
}

export async function sendSharePage(
  deps: Deps,
  token: string,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const language = pageLanguage(request);
  const date = await findSharedDate(deps, token);
  reply.header('x-robots-tag', 'noindex');
  if (!date)
    return renderPage(reply.code(404), {
      language,
      title: say('server/dateSafety:goneTitle', language),
      body: html`<p>${say('server/dateSafety:gone', language)}</p>`,
    });

  // A tab left open must not go on saying that all is as planned.
  reply.header('refresh', REFRESH_SECONDS);
  return renderPage(reply, {
    language,
    title: say('server/dateSafety:title', language, {name: date.firstName}),
    body: describe(date, language, deps.clock.now()),
  });
}
