import formBody from '@fastify/formbody';
import type {FastifyReply} from 'fastify';
import type {Language} from '#contract/common/wording';
import {PUBLIC_PAGES, publicPagePath, type PublicPage} from '#contract/publicPages/pages';
import type {Feature} from '../../services/feature.ts';
import {html, type Html} from '../../services/pages/html.ts';
import {pageLanguage, renderPage} from '../../services/pages/renderPage.ts';
import {say} from '../../services/say.ts';
import {deletionForm} from './deletionForm.ts';
import {renderDocument, type DocumentName} from './documents.ts';
import {openForm, submitForm, type PublicForm} from './form.ts';
import {operatorOf, operatorSettings} from './operator.ts';
import {reportForm} from './reportForm.ts';

const CONTENTS: Record<PublicPage, DocumentName | PublicForm> = {
  privacy: 'privacy',
  terms: 'terms',
  safety: 'safety',
  ranking: 'ranking',
  contact: 'contact',
  report: reportForm,
  'delete-account': deletionForm,
};

function show(reply: FastifyReply, page: PublicPage, language: Language, content: Html) {
  const links = PUBLIC_PAGES.map(
    other =>
      html`<a href="${publicPagePath(other, language)}"
        >${say(`publicPages:${other}`, language)}</a
      >`,
  );
  const body = html`${content}
    <nav>${links}</nav>`;
  return renderPage(reply, {language, title: say(`publicPages:${page}`, language), body});
}

export const feature: Feature = {
  settings: [operatorSettings],

  async start(deps, http) {
    // Registered apart, so that the API goes on refusing form posts from other sites.
    await http.register(async pages => {
      await pages.register(formBody);
      for (const page of PUBLIC_PAGES) {
        const content = CONTENTS[page];
        pages.get(publicPagePath(page), (request, reply) => {
          const language = pageLanguage(request);
          const body =
            typeof content === 'string'
              ? renderDocument(content, operatorOf(deps, language), language)
              : openForm(content, language, request);
          return show(reply, page, language, body);
        });
        if (typeof content === 'string') continue;
        pages.post(publicPagePath(page), async (request, reply) => {
          const language = pageLanguage(request);
          const next = await submitForm(deps, content, language, request, reply);
          if (!('ending' in next)) return show(reply, page, language, next);
          // So that reloading the last page sends nothing again.
          return reply.redirect(`${publicPagePath(page, language)}&done=${next.ending}`, 303);
        });
      }
    });
  },
};
