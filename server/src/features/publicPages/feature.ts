import formBody from '@fastify/formbody';
import type {FastifyReply} from 'fastify';
import type {Language} from '#contract/common/wording';
import {PUBLIC_PAGES, publicPagePath, type PublicPage} from '#contract/publicPages/pages';
import type {Feature} from '../../services/feature.ts';
import {html, type Html} from '../../services/pages/html.ts';
import {pageLanguage, renderPage} from '../../services/pages/renderPage.ts';
import {deletionForm} from './deletionForm.ts';
import {contact} from './documents/contact.ts';
import {renderSections, type Document} from './documents/document.ts';
import {privacy} from './documents/privacy.ts';
import {ranking} from './documents/ranking.ts';
import {safety} from './documents/safety.ts';
import {terms} from './documents/terms.ts';
import {submitForm, type PublicForm} from './form.ts';
import {operatorOf, operatorSettings} from './operator.ts';
import {reportForm} from './reportForm.ts';

const CONTENTS: Record<PublicPage, Document | PublicForm> = {
  privacy,
  terms,
  safety,
  ranking,
  contact,
  report: reportForm,
  'delete-account': deletionForm,
};
const PAGES = Object.keys(CONTENTS) as PublicPage[];

function show(reply: FastifyReply, page: PublicPage, language: Language, content: Html) {
  const links = PAGES.map(
    other =>
      html`<a href="${publicPagePath(other, language)}">${PUBLIC_PAGES[other][language]}</a>`,
  );
  const body = html`${content}
    <nav>${links}</nav>`;
  return renderPage(reply, {language, title: PUBLIC_PAGES[page][language], body});
}

export const feature: Feature = {
  settings: [operatorSettings],

  async start(deps, http) {
    // Registered apart, so that the API goes on refusing form posts from other sites.
    await http.register(async pages => {
      await pages.register(formBody);
      for (const page of PAGES) {
        const content = CONTENTS[page];
        pages.get(publicPagePath(page), (request, reply) => {
          const language = pageLanguage(request);
          const body =
            typeof content === 'function'
              ? renderSections(content(operatorOf(deps, language)), language)
              : content.render({language, values: {}});
          return show(reply, page, language, body);
        });
        if (typeof content === 'function') continue;
        pages.post(publicPagePath(page), async (request, reply) => {
          const language = pageLanguage(request);
          return show(
            reply,
            page,
            language,
            await submitForm(deps, content, language, request, reply),
          );
        });
      }
    });
  },
};
