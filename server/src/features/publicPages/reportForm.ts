import {REPORT_LABELS, REPORT_REASONS} from '#contract/moderation/reasons';
import {reportWithoutAccount} from '#contract/reports/endpoints';
import {parseInput} from '../../services/http/parseInput.ts';
import {html} from '../../services/pages/html.ts';
import {refuseField} from '../../services/refusal.ts';
import {receivePublicReport} from '../reports/index.ts';
import {fieldError, formError, textField, type PublicForm} from './form.ts';

const TEXT = {
  lead: {
    en: 'Anyone can report a profile or content that is illegal or breaks our terms. A moderator reads every report. We confirm it by e-mail and tell you the decision. If anyone is in danger, call 112 first.',
    pl: 'Każdy może zgłosić profil lub treść, które łamią prawo albo regulamin. Każde zgłoszenie czyta moderator. Potwierdzimy je e-mailem i poinformujemy o decyzji. Jeśli komuś grozi niebezpieczeństwo, najpierw zadzwoń pod 112.',
  },
  reason: {en: 'What is it about?', pl: 'Czego dotyczy zgłoszenie?'},
  location: {
    en: 'Where is it? A link, or a name and town',
    pl: 'Gdzie to jest? Link albo imię i miejscowość',
  },
  explanation: {en: 'What is wrong with it?', pl: 'Na czym polega problem?'},
  name: {
    en: 'Your name (optional if it is about a child)',
    pl: 'Imię i nazwisko (niewymagane, gdy chodzi o dziecko)',
  },
  email: {
    en: 'Your e-mail address (optional if it is about a child)',
    pl: 'Twój e-mail (niewymagany, gdy chodzi o dziecko)',
  },
  goodFaith: {
    en: 'I believe that this report is accurate and complete.',
    pl: 'Oświadczam w dobrej wierze, że zgłoszenie jest prawdziwe i kompletne.',
  },
  confirm: {en: 'Tick this to send the report.', pl: 'Zaznacz to pole, aby wysłać zgłoszenie.'},
  send: {en: 'Send the report', pl: 'Wyślij zgłoszenie'},
  received: {
    en: 'Thank you. Your report is with our moderators.',
    pl: 'Dziękujemy. Zgłoszenie trafiło do moderatorów.',
  },
};

export const reportForm: PublicForm = {
  render(state) {
    const {language, values} = state;
    const options = REPORT_REASONS.map(
      reason =>
        html`<option value="${reason}" ${reason === values.reason && 'selected'}>
          ${REPORT_LABELS[reason][language]}
        </option>`,
    );
    return html`<p>${TEXT.lead[language]}</p>
      <form method="post">
        <label
          >${TEXT.reason[language]}
          <select name="reason">
            ${options}
          </select></label
        >
        ${fieldError(state, 'reason')} ${textField(state, 'location', TEXT.location)}
        <label
          >${TEXT.explanation[language]}
          <textarea name="explanation" rows="6">${values.explanation}</textarea>
        </label>
        ${fieldError(state, 'explanation')} ${textField(state, 'name', TEXT.name)}
        ${textField(state, 'email', TEXT.email, 'email')}
        <label
          ><input type="checkbox" name="goodFaith" ${values.goodFaith && 'checked'} />
          ${TEXT.goodFaith[language]}</label
        >
        ${fieldError(state, 'goodFaith')} ${formError(state)}
        <button>${TEXT.send[language]}</button>
      </form>`;
  },

  async submit(deps, {language, values}, ip) {
    const report = parseInput(reportWithoutAccount.body, {
      location: '',
      explanation: '',
      ...values,
      goodFaith: true,
    });
    refuseField('goodFaith', values.goodFaith ? null : TEXT.confirm);
    await receivePublicReport(deps, report, {language, ip});
    return html`<p class="good" role="status">${TEXT.received[language]}</p>`;
  },
};
