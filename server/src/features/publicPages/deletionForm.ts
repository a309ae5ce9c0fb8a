import {DELETION_WARNINGS} from '#contract/account/farewell';
import {addressProof, requestCode} from '#contract/auth/endpoints';
import {parseInput} from '../../services/http/parseInput.ts';
import {html} from '../../services/pages/html.ts';
import {forgetCodeOf, proveAddress, sendCode} from '../auth/index.ts';
import {deleteAccount} from '../account/index.ts';
import {formError, textField, type PublicForm} from './form.ts';

const TEXT = {
  lead: {
    en: 'You can delete your Dating Service account here, without the app. The privacy page lists the little that we keep afterwards.',
    pl: 'Tutaj usuniesz konto w Dating Service bez aplikacji. Na stronie o prywatności opisujemy, co zostaje po jego usunięciu.',
  },
  email: {en: 'Your account’s e-mail address', pl: 'Adres e-mail Twojego konta'},
  sendCode: {en: 'Send me a code', pl: 'Wyślij mi kod'},
  code: {
    en: 'The code that we have just mailed you',
    pl: 'Kod, który właśnie do Ciebie wysłaliśmy',
  },
  delete: {en: 'Delete my account for good', pl: 'Usuń moje konto na zawsze'},
  deleted: {en: 'Your account has been deleted.', pl: 'Twoje konto zostało usunięte.'},
  none: {en: 'There is no account with this address.', pl: 'Nie ma konta z tym adresem.'},
};

export const deletionForm: PublicForm = {
  render(state) {
    const {language, values} = state;
    const step = values.codeSent
      ? html`<input type="hidden" name="codeSent" value="yes" />
          <input type="hidden" name="email" value="${values.email}" />
          ${textField(state, 'code', TEXT.code)}`
      : textField(state, 'email', TEXT.email, 'email');
    return html`<p>${TEXT.lead[language]}</p>
      <div class="notice">
        ${DELETION_WARNINGS.map(warning => html`<p>${warning[language]}</p>`)}
      </div>
      <form method="post">
        ${step} ${formError(state)}
        <button>${(values.codeSent ? TEXT.delete : TEXT.sendCode)[language]}</button>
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
    await (user ? deleteAccount(deps, user.id) : forgetCodeOf(deps.db, proof.email));
    return html`<p class="good" role="status">${(user ? TEXT.deleted : TEXT.none)[language]}</p>`;
  },
};
