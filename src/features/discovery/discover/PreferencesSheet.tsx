import isEmpty from 'lodash/isEmpty';
import {useState, type ReactNode} from 'react';
import {Button, FormError, ListRow, RowGroup, Sheet, SwitchRow} from '../../../components';
import {useNavigate, useTexts, useTownName} from '../../../hooks';
import {saveProfile, useSoughtGenders} from '../../profile';
import {useProfile} from '../../auth';
import {DistanceSlider, USUAL_DISTANCE_KM} from './DistanceSlider';

interface PreferencesSheetProps {
  /** For a list that the other preferences do not narrow. */
  distanceOnly?: boolean;
  onClose: () => void;
}

export function PreferencesSheet({distanceOnly, onClose}: PreferencesSheetProps): ReactNode {
  const t = useTexts('discover');
  const common = useTexts('common');
  const townName = useTownName();
  const {open} = useNavigate();
  const {maxDistanceKm, ownCountryOnly = false, city, ageMin, ageMax} = useProfile();
  const [km, setKm] = useState(maxDistanceKm);
  const [inCountry, setInCountry] = useState(ownCountryOnly);
  const [saving, setSaving] = useState<{busy: boolean; status?: string}>({busy: false});
  const sought = useSoughtGenders();

  async function saveAndClose(): Promise<boolean> {
    setSaving({busy: true});
    const changes = {
      ...(km !== maxDistanceKm && {maxDistanceKm: km}),
      ...(inCountry !== ownCountryOnly && {ownCountryOnly: inCountry}),
    };
    const error = isEmpty(changes) ? undefined : (await saveProfile(changes)).error;
    if (error) setSaving({busy: false, status: error.message});
    else onClose();
    return !error;
  }

  async function leaveFor(...destination: Parameters<typeof open>) {
    if (await saveAndClose()) open(...destination);
  }

  return (
    <Sheet
      visible
      title={t('preferences')}
      onClose={onClose}
      footer={<Button label={common('save')} busy={saving.busy} onPress={saveAndClose} />}
    >
      <SwitchRow flush label={t('limitCountry')} value={inCountry} onChange={setInCountry} />
      <SwitchRow
        flush
        label={t('limitDistance')}
        hint={t('measuredFrom', {town: townName(city)})}
        value={km !== null}
        onChange={limited => setKm(limited ? (maxDistanceKm ?? USUAL_DISTANCE_KM) : null)}
      />
      {km !== null && <DistanceSlider value={km} onChange={setKm} />}
      {!distanceOnly && (
        <RowGroup>
          <ListRow
            title={t('ageAndGender')}
            subtitle={`${sought} · ${ageMin}–${ageMax}`}
            onPress={() => leaveFor('EditProfile', {part: 'seeking'})}
          />
          <ListRow
            title={t('dealBreakers')}
            subtitle={t('dealBreakersHint')}
            onPress={() => leaveFor('DealBreakers')}
          />
        </RowGroup>
      )}
      <FormError form={saving} />
    </Sheet>
  );
}
