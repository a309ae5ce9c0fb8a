import type {FastifyReply, FastifyRequest} from 'fastify';
import {MINUTE_MS} from '#contract/common/calendar';
import type {Language, Wording} from '#contract/common/wording';
import type {Deps} from '../../services/deps.ts';
import {visitorAddress} from '../../services/http/visitorAddress.ts';
import {html, type Html} from '../../services/pages/html.ts';
import {Refusal} from '../../services/refusal.ts';
import {say} from '../../services/say.ts';

/** What a visitor typed, and what was wrong with it. */
export interface FormState {
  language: Language;
  values: Record<string, string | undefined>;
  refusal?: Refusal;
}

export interface PublicForm {
  render(state: FormState): Html;
  /** By these a refusal names the fields that are wrong. */
  labels: Record<string, Wording>;
  /** What the page says after each way in which the form can end. */
  endings: Record<string, Wording>;
  /** Resolves to the next step, or to one of `endings`. A refusal shows the form again, with everything typed. */
  submit(deps: Deps, state: FormState, ip: string): Promise<Html | {ending: string}>;
}

export async function submitForm(
  deps: Deps,
  form: PublicForm,
  language: Language,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<Html | {ending: string}> {
  const typed = Object.entries(request.body ?? {}).filter(
    ([, value]) => typeof value === 'string' && value.trim(),
  );
  const state: FormState = {language, values: Object.fromEntries(typed) as FormState['values']};
  try {
    return await form.submit(deps, state, visitorAddress(request));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    reply.code(error.kind.status);
    return html`${problemsOf(form, error, language, deps.clock.now())}
    ${form.render({...state, refusal: error})}`;
  }
}

export function fieldError({refusal, language}: FormState, name: string): Html {
  const problem = refusal?.details.fields?.[name];
  return html`${problem && html`<p class="error">${say(problem, language)}</p>`}`;
}

/** As a length of time, since a page does not know the visitor's time zone. */
function whenToRetry(retryAt: Date, now: Date, language: Language): string {
  const minutes = Math.ceil((retryAt.getTime() - now.getTime()) / MINUTE_MS);
  const format = new Intl.RelativeTimeFormat(language);
  const when =
    minutes > 120
      ? format.format(Math.ceil(minutes / 60), 'hour')
      : format.format(minutes, 'minute');
  return say({key: 'server/publicPages:retry', values: {when}}, language);
}

/** Heads the page, because the browser opens the answer to a form at its top. */
function problemsOf(
  {labels}: PublicForm,
  {details, kind}: Refusal,
  language: Language,
  now: Date,
): Html {
  const problems = Object.entries(details.fields ?? {form: kind}).map(([name, problem]) => {
    const label = labels[name];
    return html`<p>
      ${label && html`<b>${say(label, language)}</b><br />`}${say(problem, language)}
    </p>`;
  });
  return html`<div class="card error" role="alert">
    <strong>${say('server/publicPages:refused', language)}</strong>
    ${problems} ${details.retryAt && html`<p>${whenToRetry(details.retryAt, now, language)}</p>`}
  </div>`;
}

/** The form as it starts or, after the redirect that ends it, how it ended. */
export function openForm(form: PublicForm, language: Language, request: FastifyRequest): Html {
  const {done} = request.query as {done?: unknown};
  const ending = Object.entries(form.endings).find(([name]) => name === done)?.[1];
  if (!ending) return form.render({language, values: {}});
  return html`<p class="good" role="status">${say(ending, language)}</p>`;
}

export function textField(
  state: FormState,
  name: string,
  label: Wording,
  type: 'text' | 'email' = 'text',
): Html {
  return html`<label
      >${say(label, state.language)}
      <input inputmode="${type}" name="${name}" value="${state.values[name]}"
    /></label>
    ${fieldError(state, name)}`;
}
