import type {FastifyInstance} from 'fastify';
import * as z from 'zod';
import {DELETION_WARNINGS} from '#contract/account/farewell';
import {addressProof, authErrors} from '#contract/auth/endpoints';
import type {Language} from '#contract/common/wording';
import {publicPagePath} from '#contract/publicPages/pages';
import {html, type Html} from '../../services/pages/html.ts';
import {pageLanguage, renderPage} from '../../services/pages/renderPage.ts';
import {say} from '../../services/say.ts';
import {CODE_PURPOSES, LINK_PATH} from './codeMail.ts';

const mailedLink = addressProof.extend({purpose: z.enum(CODE_PURPOSES)});
const APP_PAGES = {signIn: 'sign-in', changeEmail: 'settings/email'};

function choices({purpose, email, code}: z.infer<typeof mailedLink>, language: Language): Html {
  if (purpose === 'deleteAccount') {
    return html`<div class="warning">
        ${DELETION_WARNINGS.map(warning => html`<p>${say(warning, language)}</p>`)}
      </div>
      <form method="post" action="${publicPagePath('delete-account', language)}">
        <input type="hidden" name="codeSent" value="yes" />
        <input type="hidden" name="email" value="${email}" />
        <input type="hidden" name="code" value="${code}" />
        <button>${say('server/publicPages:deletionForm.delete', language)}</button>
      </form>`;
  }
  const page = `${APP_PAGES[purpose]}?${new URLSearchParams({email, code}).toString()}`;
  return html`<a class="button" href="datingservice://${page}"
      >${say('server/auth:linkPage.inApp', language)}</a
    >
    <a class="button" href="/${page}">${say('server/auth:linkPage.inBrowser', language)}</a>`;
}

/** Where a mailed link leads. It reads and changes nothing, so a mail scanner may open it. */
export function serveLinkPage(http: FastifyInstance): void {
  // A wildcard, because an address can be longer than a parameter may be.
  http.get<{Params: {purpose: string; code: string; '*': string}}>(
    `${LINK_PATH}/:purpose/:code/*`,
    (request, reply) => {
      const language = pageLanguage(request);
      const {data: link} = mailedLink.safeParse({...request.params, email: request.params['*']});
      return renderPage(reply.code(link ? 200 : 404), {
        language,
        title: say(`server/auth:linkPage.titles.${link?.purpose ?? 'signIn'}`, language),
        body: link
          ? html`<p class="card">${link.email}</p>
              ${choices(link, language)}`
          : html`<p class="error">${say(authErrors.invalid_code, language)}</p>`,
      });
    },
  );
}
