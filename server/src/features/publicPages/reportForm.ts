import {REPORT_REASONS} from '#contract/moderation/reasons';
import {reportWithoutAccount} from '#contract/reports/endpoints';
import {parseInput} from '../../services/http/parseInput.ts';
import {html} from '../../services/pages/html.ts';
import {refuseField} from '../../services/refusal.ts';
import {say} from '../../services/say.ts';
import {receivePublicReport} from '../reports/index.ts';
import {fieldError, textField, type PublicForm} from './form.ts';

const LABELS = {
  reason: 'server/publicPages:reportForm.reason',
  location: 'server/publicPages:reportForm.location',
  explanation: 'server/publicPages:reportForm.explanation',
  name: 'server/publicPages:reportForm.name',
  email: 'server/publicPages:reportForm.email',
  goodFaith: 'server/publicPages:reportForm.goodFaith',
} as const;

export const reportForm: PublicForm = {
  labels: LABELS,
  endings: {received: 'server/publicPages:reportForm.received'},

  render(state) {
    const {language, values} = state;
    const options = REPORT_REASONS.map(
      reason =>
        html`<option value="${reason}" ${reason === values.reason && 'selected'}>
          ${say(`moderation:reportReason.${reason}`, language)}
        </option>`,
    );
    return html`<p>${say('server/publicPages:reportForm.lead', language)}</p>
      <form method="post">
        <label
          >${say(LABELS.reason, language)}
          <select name="reason">
            ${options}
          </select></label
        >
        ${fieldError(state, 'reason')} ${textField(state, 'location', LABELS.location)}
        <label
          >${say(LABELS.explanation, language)}
          <textarea name="explanation" rows="6">${values.explanation}</textarea>
        </label>
        ${fieldError(state, 'explanation')} ${textField(state, 'name', LABELS.name)}
        ${textField(state, 'email', LABELS.email, 'email')}
        <label
          ><input type="checkbox" name="goodFaith" ${values.goodFaith && 'checked'} />
          ${say(LABELS.goodFaith, language)}</label
        >
        ${fieldError(state, 'goodFaith')}
        <button>${say('server/publicPages:reportForm.send', language)}</button>
      </form>`;
  },

  async submit(deps, {language, values}, ip) {
    const report = parseInput(reportWithoutAccount.body, {
      location: '',
      explanation: '',
      ...values,
      goodFaith: true,
    });
    refuseField('goodFaith', values.goodFaith ? null : 'server/publicPages:reportForm.confirm');
    await receivePublicReport(deps, report, {language, ip});
    return {ending: 'received'};
  },
};
