import {createSlice} from '@reduxjs/toolkit';
import Gem from 'lucide-react-native/icons/gem';
import X from 'lucide-react-native/icons/x';
import {useEffect, type ReactNode} from 'react';
import {DAY_MS} from '#contract/common/calendar';
import {Banner, Column, IconButton, Row} from '../../../components';
import {useNavigate, useNow, useTexts} from '../../../hooks';
import {addSlice} from '../../../services/store';
import {usePremium} from './usePremium';

/** After this it is no longer news, on a new device either. */
const NEWS_MS = 30 * DAY_MS;

const trialEnd = addSlice(
  createSlice({
    name: 'trialEnd',
    initialState: {known: false},
    reducers: {learnt: () => ({known: true})},
  }),
  {lifetime: 'account'},
);

/** Says that the trial is over, until the member closes it, looks at the plans or subscribes. */
export function TrialEnded(): ReactNode {
  const t = useTexts('premium');
  const common = useTexts('common');
  const {open} = useNavigate();
  const now = useNow().getTime();
  const {tier, trialEndsAt, subscription} = usePremium();
  const known = trialEnd.useValue(state => state.known);
  const sinceEnd = trialEndsAt ? now - Date.parse(trialEndsAt) : Infinity;
  const wentOnPaying = tier === 'premium' && trialEndsAt !== null && sinceEnd > 0;
  useEffect(() => {
    if (wentOnPaying) trialEnd.actions.learnt();
  }, [wentOnPaying]);

  function seePlans() {
    trialEnd.actions.learnt();
    open('Premium');
  }

  if (known || tier !== 'free' || subscription || sinceEnd > NEWS_MS) return null;
  return (
    <Row align="flex-start" gap="xs">
      <Column grow>
        <Banner
          tone="accent"
          icon={Gem}
          message={t('trialOver')}
          action={{label: t('seePlans'), onPress: seePlans}}
        />
      </Column>
      <IconButton icon={X} label={common('close')} onPress={() => trialEnd.actions.learnt()} />
    </Row>
  );
}
