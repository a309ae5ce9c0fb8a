import type {FastifyReply, FastifyRequest} from 'fastify';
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
  /** Resolves to what to show next. A refusal shows the form again, with everything typed. */
  submit(deps: Deps, state: FormState, ip: string): Promise<Html>;
}

export async function submitForm(
  deps: Deps,
  form: PublicForm,
  language: Language,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<Html> {
  const typed = Object.entries(request.body ?? {}).filter(
    ([, value]) => typeof value === 'string' && value.trim(),
  );
  const state: FormState = {language, values: Object.fromEntries(typed) as FormState['values']};
  try {
    return await form.submit(deps, state, visitorAddress(request));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    reply.code(error.kind.status);
    return form.render({...state, refusal: error});
  }
}

export function fieldError({refusal, language}: FormState, name: string): Html {
  const problem = refusal?.details.fields?.[name];
  return html`${problem && html`<p class="error" role="alert">${say(problem, language)}</p>`}`;
}

export function formError({refusal, language}: FormState): Html {
  return html`${refusal && !refusal.details.fields && html`<p class="error" role="alert">${say(refusal.kind, language)}</p>`}`;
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
