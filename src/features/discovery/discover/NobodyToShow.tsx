import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Compass from 'lucide-react-native/icons/compass';
import type {ReactNode} from 'react';
import {shallowEqual} from 'react-redux';
import type {EmptyDiscover} from '#contract/discovery/endpoints';
import {listSavedSearches, saveSearch} from '#contract/discovery/savedSearches';
import {Banner, Button, Column, EmptyState, useToast} from '../../../components';
import {useMutation, useNavigate, useQuery, useTexts} from '../../../hooks';
import {useProfile} from '../../auth';
import {AlertsOff} from '../search/AlertsOff';

/** Saves Discover's own preferences as a search with its alert on. */
function AlertOffer({variant}: {variant: 'primary' | 'secondary'}) {
  const t = useTexts('discover');
  const toast = useToast();
  const {ageMin, ageMax, maxDistanceKm} = useProfile();
  const filters = {ageMin, ageMax, ...(maxDistanceKm && {distanceKm: maxDistanceKm})};
  const saved = useQuery(listSavedSearches, {}, {keep: 1});
  const saving = useMutation(saveSearch);

  async function turnOn() {
    const {error} = await saving.run({body: {name: t('alertName'), filters, alert: true}});
    if (error) toast(error.message);
  }

  if (!saved.data) return null;
  if (saved.data.items.some(search => search.alert && shallowEqual(search.filters, filters))) {
    return (
      <AlertsOff>
        <Banner tone="shared" icon={BellRing} message={t('alertOn')} />
      </AlertsOff>
    );
  }
  return (
    <Button
      variant={variant}
      icon={Bell}
      label={t('askAlert')}
      busy={saving.isRunning || saved.isFetching}
      onPress={turnOn}
    />
  );
}

interface NobodyToShowProps {
  why: EmptyDiscover;
  /** There were people, and she has come past or answered them all. */
  atEnd: boolean;
  onChangePreferences: () => void;
}

/** Names the member's own setting that hides everyone, or admits that there is nobody. */
export function NobodyToShow({
  why: {reason, count},
  atEnd,
  onChangePreferences,
}: NobodyToShowProps): ReactNode {
  const t = useTexts('discover');
  const {open} = useNavigate();
  const fixes = {
    distance: onChangePreferences,
    several: onChangePreferences,
    age: () => open('EditProfile', {part: 'seeking'}),
    deal_breakers: () => open('DealBreakers'),
  };
  return (
    <EmptyState
      icon={Compass}
      title={t(atEnd ? 'end' : `empty_${reason}`)}
      message={t(atEnd ? `more_${reason}` : `why_${reason}`, {count})}
    >
      <Column style={{alignSelf: 'stretch'}}>
        {reason !== 'nobody_yet' && <Button label={t(`fix_${reason}`)} onPress={fixes[reason]} />}
        <AlertOffer variant={reason === 'nobody_yet' ? 'primary' : 'secondary'} />
      </Column>
    </EmptyState>
  );
}
