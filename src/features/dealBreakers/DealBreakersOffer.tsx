import {createSlice} from '@reduxjs/toolkit';
import isEmpty from 'lodash/isEmpty';
import pick from 'lodash/pick';
import xor from 'lodash/xor';
import {useState, type ReactNode} from 'react';
import {
  getDealBreakers,
  setDealBreakers,
  type DealBreakers,
} from '#contract/dealBreakers/endpoints';
import type {ChoiceField} from '#contract/discovery/choices';
import {Button, Card, Checkbox, Column, Row, Text, useToast} from '../../components';
import {useMutation, useOnline, useQuery, useTexts} from '../../hooks';
import {updateQueries} from '../../services/http';
import {addSlice} from '../../services/store';
import {useProfile} from '../auth';
import {useFilterWording} from '../discovery';
import {Effect} from './Effect';
import {suggestionsFor} from './suggestions';

const offer = addSlice(
  createSlice({
    name: 'dealBreakersOffer',
    initialState: {settled: false},
    reducers: {settled: () => ({settled: true})},
  }),
  {lifetime: 'account'},
);

function Suggestions({suggested}: {suggested: DealBreakers}) {
  const t = useTexts('dealBreakers');
  const common = useTexts('common');
  const toast = useToast();
  const online = useOnline();
  const {titleOf, optionsOf} = useFilterWording();
  const saving = useMutation(setDealBreakers);
  const [chosen, setChosen] = useState<ChoiceField[]>([]);
  const body = pick(suggested, chosen);

  function labelOf(field: ChoiceField) {
    const answers = optionsOf<string>(field, suggested[field]?.accepted ?? []);
    return `${titleOf(field)}: ${answers.map(({label}) => label).join(' / ')}`;
  }

  async function save() {
    const {data, error} = await saving.run({body});
    if (error) return toast(error.message);
    updateQueries(getDealBreakers, () => data);
    offer.actions.settled();
    toast(t('saved'));
  }

  return (
    <Card>
      <Column gap="xs">
        <Text variant="bodyStrong">{t('offerTitle')}</Text>
        <Text variant="caption" color="muted">
          {t('offerMessage')}
        </Text>
        {(Object.keys(suggested) as ChoiceField[]).map(field => (
          <Checkbox
            key={field}
            label={labelOf(field)}
            value={chosen.includes(field)}
            onChange={() => setChosen(xor(chosen, [field]))}
          />
        ))}
        {!isEmpty(body) && <Effect draft={body} />}
      </Column>
      <Row wrap>
        <Button
          compact
          variant="secondary"
          label={t('offerAccept')}
          busy={saving.isRunning}
          disabled={!online || isEmpty(body)}
          onPress={save}
        />
        <Button
          compact
          variant="quiet"
          label={common('notNow')}
          onPress={() => offer.actions.settled()}
        />
      </Row>
    </Card>
  );
}

/** Offered once to a member who has none. `children` take its place otherwise, so she is asked one thing at a time. */
export function DealBreakersOffer({children}: {children: ReactNode}): ReactNode {
  const suggested = suggestionsFor(useProfile());
  const due = !offer.useValue(state => state.settled) && !isEmpty(suggested);
  const {data, error} = useQuery(getDealBreakers, due ? {} : null);
  if (!due || error || !isEmpty(data)) return children;
  return data && <Suggestions suggested={suggested} />;
}
