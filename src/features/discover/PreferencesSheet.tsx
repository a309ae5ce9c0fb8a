import {useState, type ReactNode} from 'react';
import {SOUGHT_GENDER_LABELS} from '#contract/catalogue/labels';
import {
  Button,
  FormError,
  ListRow,
  RowGroup,
  Sheet,
  SwitchRow,
  useCommonTexts,
} from '../../components';
import {useNavigate, useSay} from '../../hooks';
import {saveProfile, useProfile} from '../profile';
import {DistanceSlider, USUAL_DISTANCE_KM} from './DistanceSlider';
import {useTexts} from './texts';

export function PreferencesSheet({onClose}: {onClose: () => void}): ReactNode {
  const t = useTexts();
  const common = useCommonTexts();
  const say = useSay();
  const {open} = useNavigate();
  const {maxDistanceKm, city, ageMin, ageMax, seekingGender} = useProfile();
  const [km, setKm] = useState(maxDistanceKm);
  const [saving, setSaving] = useState<{busy: boolean; status?: string}>({busy: false});
  const sought = seekingGender.map(gender => say(SOUGHT_GENDER_LABELS[gender])).join(', ');

  async function save() {
    setSaving({busy: true});
    const {error} = await saveProfile({maxDistanceKm: km});
    if (error) setSaving({busy: false, status: error.message});
    else onClose();
  }

  function leaveFor(...destination: Parameters<typeof open>) {
    onClose();
    open(...destination);
  }

  return (
    <Sheet
      visible
      title={t('preferences')}
      onClose={onClose}
      footer={<Button label={common('save')} busy={saving.busy} onPress={save} />}
    >
      <SwitchRow
        flush
        label={t('limitDistance')}
        hint={t('measuredFrom', {town: city})}
        value={km !== null}
        onChange={limited => setKm(limited ? (maxDistanceKm ?? USUAL_DISTANCE_KM) : null)}
      />
      {km !== null && <DistanceSlider value={km} onChange={setKm} />}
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
      <FormError form={saving} />
    </Sheet>
  );
}
