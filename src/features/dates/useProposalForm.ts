import {useEffect, useRef, useState} from 'react';
import {coinErrors} from '#contract/billing/errors';
import {commonErrors} from '#contract/common/errors';
import {textRule} from '#contract/common/text';
import {proposeDate} from '#contract/dates/endpoints';
import {NOTE_LENGTH, PLACE_LENGTH, startRule} from '#contract/dates/rules';
import type {DateView} from '#contract/dates/views';
import {useForm, useNavigate, type Form} from '../../hooks';
import {serverNow} from '../../services/clock';
import {call} from '../../services/http';
import {randomId} from '../../services/ids';
import {useMe} from '../auth';
import {useAskIfOffensive} from '../requests';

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

export function useProposalForm(recipientId: string, countered?: DateView): Form<Proposal> {
  const {open, backTo} = useNavigate();
  const sendAsking = useAskIfOffensive();
  const [initialValues] = useState(() => firstSuggestion(countered));
  const attempt = useRef<{values: Proposal; clientId: string}>(undefined);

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
      if (attempt.current?.values !== values) attempt.current = {values, clientId: randomId()};
      const {clientId} = attempt.current;
      const startsAt = values.startsAt.toISOString();
      const body = {...values, startsAt, recipientId, clientId, counterTo: countered?.id};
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
