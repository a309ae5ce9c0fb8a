import {useEffect, useState} from 'react';
import {coinErrors} from '#contract/billing/errors';
import {commonErrors} from '#contract/common/errors';
import {textRule} from '#contract/common/text';
import {proposeDate} from '#contract/dates/endpoints';
import {NOTE_LENGTH, PLACE_LENGTH, startRule} from '#contract/dates/rules';
import type {DateView} from '#contract/dates/views';
import {inputId, useForm, useNavigate, type Form} from '../../hooks';
import {serverNow} from '../../services/clock';
import {call} from '../../services/http';
import {useMe} from '../auth';
import {useAskIfOffensive} from '../requests';
import {progressOf} from './progress';

const USUAL_HOUR = 18;

interface Proposal {
  startsAt: Date;
  place: string;
  note: string;
  highlighted: boolean;
}

/** Counted in calendar days, so that the hour survives a change of the clocks. */
function firstSuggestion(countered: DateView | undefined): Proposal {
  const startsAt = new Date(countered?.startsAt ?? serverNow());
  startsAt.setDate(startsAt.getDate() + 1);
  if (!countered) startsAt.setHours(USUAL_HOUR, 0, 0, 0);
  return {startsAt, place: countered?.place ?? '', note: '', highlighted: false};
}

/** The proposal ended in another way than by her counter, which may be the one being sent. */
export function hasClosed(countered: DateView, now: Date): boolean {
  return countered.status !== 'countered' && !progressOf(countered, now).can('counter');
}

export function useProposalForm(recipientId: string, countered?: DateView): Form<Proposal> {
  const {open, backTo} = useNavigate();
  const sendAsking = useAskIfOffensive();
  const [initialValues] = useState(() => firstSuggestion(countered));

  const form = useForm({
    keptAs: `proposal:${countered?.id ?? recipientId}`,
    initialValues,
    rules: {
      startsAt: startsAt => startRule(serverNow())(startsAt),
      place: textRule(PLACE_LENGTH),
      note: textRule(NOTE_LENGTH),
    },
    async onSubmit(values) {
      // Sending the same thing again after a timeout must not propose, or charge, twice.
      const clientId = inputId(values);
      const startsAt = values.startsAt.toISOString();
      const counterTo = countered && !hasClosed(countered, serverNow()) ? countered.id : undefined;
      const body = {...values, startsAt, recipientId, clientId, counterTo};
      const sent = await sendAsking(askIfOffensive =>
        call(proposeDate, {body: {...body, askIfOffensive}}),
      );
      if (!sent) return;

      const {error} = sent;
      if (!error) return backTo('Conversation', {userId: recipientId});
      if (error.code === commonErrors.premium_required.code) return open('Premium');
      const tooFewCoins = error.code === coinErrors.insufficient_coins.code;
      return tooFewCoins ? {...error, fields: {highlighted: error.message}} : error;
    },
  });

  // "Not enough coins" was said of another balance.
  const {coins} = useMe();
  const {setFieldError} = form;
  useEffect(() => setFieldError('highlighted', undefined), [coins, setFieldError]);
  return form;
}
