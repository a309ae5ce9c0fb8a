import type {FastifyReply, FastifyRequest} from 'fastify';
import {languageOf, LANGUAGES, LOCALES, type Language} from '#contract/common/wording';
import {html, type Html} from './html.ts';

const STYLE = html`<style>
  :root {
    color-scheme: light dark;
    --bg: #fbf7f2;
    --surface: #fff;
    --text: #2a1f21;
    --muted: #6b5d5f;
    --line: #e8ded5;
    --field: #94868a;
    --accent: #8e2c48;
    --on-accent: #fff;
    --good: #2f6b4f;
    --good-fill: #e6f0e9;
    --warning: #6a4708;
    --warning-fill: #fbebcb;
    --danger: #b3261e;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --bg: #1a1517;
      --surface: #262022;
      --text: #f6eeea;
      --muted: #b5a6a8;
      --line: #3a3133;
      --field: #8a7b7e;
      --accent: #f0a3b8;
      --on-accent: #1a1517;
      --good: #9ad3b2;
      --good-fill: #20352a;
      --warning: #f3d28e;
      --warning-fill: #3b2e12;
      --danger: #ffb4ab;
    }
  }
  * {
    box-sizing: border-box;
  }
  body {
    margin: 0 auto;
    max-width: 42rem;
    padding: 20px;
    background: var(--bg);
    color: var(--text);
    font:
      1rem/1.55 Inter,
      system-ui,
      sans-serif;
    overflow-wrap: anywhere;
  }
  header {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-between;
    gap: 8px;
  }
  header a,
  nav a {
    display: inline-block;
    padding: 10px 0;
  }
  nav {
    display: flex;
    flex-wrap: wrap;
    gap: 0 20px;
    margin-top: 32px;
    border-top: 1px solid var(--line);
  }
  h1,
  h2 {
    font-family: Fraunces, Georgia, serif;
    font-weight: 600;
    line-height: 1.2;
  }
  a {
    color: var(--accent);
  }
  .muted {
    color: var(--muted);
  }
  .card,
  .good,
  .warning {
    margin: 16px 0;
    padding: 16px;
    border-radius: 18px;
  }
  .card {
    background: var(--surface);
    border: 1px solid var(--line);
  }
  .good {
    background: var(--good-fill);
    color: var(--good);
  }
  .warning {
    background: var(--warning-fill);
    color: var(--warning);
  }
  .error {
    color: var(--danger);
  }
  label {
    display: block;
    margin-top: 16px;
    font-weight: 600;
  }
  input:not([type='checkbox']),
  select,
  textarea,
  button,
  .button {
    width: 100%;
    min-height: 48px;
    margin-top: 4px;
    padding: 12px;
    border: 1px solid var(--field);
    border-radius: 14px;
    background: var(--surface);
    color: inherit;
    font: inherit;
    font-weight: 400;
  }
  input[type='checkbox'] {
    width: 24px;
    height: 24px;
    vertical-align: middle;
  }
  button,
  .button {
    display: block;
    text-align: center;
    text-decoration: none;
    margin-top: 20px;
    border: 0;
    background: var(--accent);
    color: var(--on-accent);
    font-weight: 600;
    cursor: pointer;
  }
</style>`;

/** The language that `?lang=` asks for, or else the browser's. */
export function pageLanguage(request: FastifyRequest): Language {
  const {lang} = request.query as {lang?: unknown};
  return languageOf(typeof lang === 'string' ? lang : request.headers['accept-language']);
}

/** A page for people without the app. Classes: `button`, `card`, `good`, `warning`, `muted`, `error`. */
export function renderPage(
  reply: FastifyReply,
  page: {language: Language; title: string; body: Html},
): FastifyReply {
  const translations = LANGUAGES.filter(other => other !== page.language).map(
    other => html`<a href="?lang=${other}" lang="${other}">${LOCALES[other].name}</a>`,
  );
  const document = html`<!doctype html>
    <html lang="${page.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${page.title} · Dating Service</title>
        ${STYLE}
      </head>
      <body>
        <header>
          <a href="/">Dating Service</a>
          ${translations}
        </header>
        <main>
          <h1>${page.title}</h1>
          ${page.body}
        </main>
      </body>
    </html>`;
  return reply
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .send(document.markup);
}
