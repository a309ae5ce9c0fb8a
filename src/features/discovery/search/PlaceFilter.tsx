import {useEffect, useRef, useState, type ReactNode} from 'react';
import {Banner, Checkbox, Column, RadioGroup} from '../../../components';
import {useForeground, useSettingsAction, useTexts} from '../../../hooks';
import {isLocationDenied, locate} from '../../../services/location';
import {DistanceSlider, USUAL_DISTANCE_KM} from '../discover/DistanceSlider';
import {TownField, type Town} from '../../profile';
import {useProfile} from '../../auth';
import {criteria} from './criteria';

type Mode = 'anywhere' | 'town' | 'device';
type Locating = 'idle' | 'locating' | 'denied' | 'unavailable';

/** Also notices a refusal made earlier or in the system's settings. */
function useLocating() {
  const [state, setState] = useState<Locating>('idle');
  const foreground = useForeground();
  useEffect(() => {
    if (!foreground) return;
    void isLocationDenied().then(denied => denied && setState('denied'));
  }, [foreground]);
  return [state, setState] as const;
}

export function PlaceFilter(): ReactNode {
  const t = useTexts('search');
  const profile = useProfile();
  const settings = useSettingsAction();
  const {filters, city, typedTown, origin} = criteria.useValue(state => state);
  const {cityId, distanceKm} = filters;
  const {placed, changed} = criteria.actions;
  const [locating, setLocating] = useLocating();
  const lastChosen = useRef<Mode>(undefined);

  const denied = locating === 'denied';
  const ownTown = {id: profile.cityId, name: profile.city};
  const town = cityId && city ? {id: cityId, name: city} : ownTown;
  const modes: Mode[] = denied ? ['anywhere', 'town'] : ['anywhere', 'town', 'device'];
  const withoutOrigin = cityId || distanceKm ? 'town' : 'anywhere';
  const mode = origin || locating === 'locating' ? 'device' : withoutOrigin;
  const radius = distanceKm ?? USUAL_DISTANCE_KM;

  function searchAround({id, name}: Town, km: number | undefined) {
    placed({cityId: id, city: name, distanceKm: km});
  }

  async function searchNearDevice() {
    setLocating('locating');
    const result = await locate();
    if (lastChosen.current !== 'device') return;
    setLocating(result.status === 'found' ? 'idle' : result.status);
    if (result.status === 'found') {
      placed({distanceKm: radius, origin: {lat: result.lat, lng: result.lng}});
    } else {
      searchAround(ownTown, result.status === 'denied' ? undefined : radius);
    }
  }

  // Android cannot be asked whether a refusal still stands, so "Near me" is simply offered again.
  function openSettings() {
    setLocating('idle');
    return settings?.onPress();
  }

  function choose(next: Mode) {
    lastChosen.current = next;
    if (!denied) setLocating('idle');
    if (next === 'anywhere') placed({});
    else if (next === 'town') searchAround(town, denied ? undefined : radius);
    else void searchNearDevice();
  }

  return (
    <Column gap="lg">
      <RadioGroup
        label={t('place')}
        hint={locating === 'locating' ? t('locating') : origin && t('deviceHint')}
        options={modes.map(value => ({value, label: t(value)}))}
        value={mode}
        onChange={choose}
      />
      {locating === 'unavailable' && !origin && <Banner message={t('unavailable')} />}
      {denied && (
        <Banner message={t('denied')} action={settings && {...settings, onPress: openSettings}} />
      )}
      {mode === 'town' && (
        <TownField
          label={t('townLabel')}
          value={typedTown === undefined ? town : null}
          draft={[typedTown ?? '', criteria.actions.typedTown]}
          onChange={chosen => chosen && searchAround(chosen, distanceKm)}
        />
      )}
      {mode === 'town' && !denied && (
        <Checkbox
          label={t('townOnly')}
          value={!distanceKm}
          onChange={only => searchAround(town, only ? undefined : radius)}
        />
      )}
      {distanceKm !== undefined && !denied && (
        <DistanceSlider value={distanceKm} onChange={km => changed({distanceKm: km})} />
      )}
    </Column>
  );
}
