import {DELETION_WARNINGS} from '#contract/account/farewell';
import {addressProof, requestCode} from '#contract/auth/endpoints';
import {parseInput} from '../../services/http/parseInput.ts';
import {html} from '../../services/pages/html.ts';
import {say} from '../../services/say.ts';
import {forgetCodesOf, proveAddress, sendCode} from '../auth/index.ts';
import {deleteAccount} from '../account/index.ts';
import {textField, type PublicForm} from './form.ts';

const LABELS = {
  email: 'server/publicPages:deletionForm.email',
  code: 'server/publicPages:deletionForm.code',
} as const;

export const deletionForm: PublicForm = {
  labels: LABELS,
  endings: {
    deleted: 'server/publicPages:deletionForm.deleted',
    none: 'server/publicPages:deletionForm.none',
  },

  render(state) {
    const {language, values} = state;
    const step = values.codeSent
      ? html`<input type="hidden" name="codeSent" value="yes" />
          <input type="hidden" name="email" value="${values.email}" />
          ${textField(state, 'code', LABELS.code)}`
      : textField(state, 'email', LABELS.email, 'email');
    return html`<p>${say('server/publicPages:deletionForm.lead', language)}</p>
      <div class="warning">
        ${DELETION_WARNINGS.map(warning => html`<p>${say(warning, language)}</p>`)}
      </div>
      <form method="post">
        ${step}
        <button>
          ${say(values.codeSent ? 'server/publicPages:deletionForm.delete' : 'server/publicPages:deletionForm.sendCode', language)}
        </button>
      </form>`;
  },

  async submit(deps, {language, values}, ip) {
    if (!values.codeSent) {
      const {email} = parseInput(requestCode.body, {email: '', ...values});
      await sendCode(deps, {email, purpose: 'deleteAccount', language}, ip);
      return this.render({language, values: {email, codeSent: 'yes'}});
    }

    const proof = parseInput(addressProof, {code: '', ...values});
    await proveAddress(deps, 'deleteAccount', proof, ip);
    const user = await deps.db
      .selectFrom('users')
      .select('id')
      .where('email', '=', proof.email)
      .executeTakeFirst();
    await (user ? deleteAccount(deps, user.id) : forgetCodesOf(deps.db, deps, proof.email));
    return {ending: user ? 'deleted' : 'none'};
  },
};
