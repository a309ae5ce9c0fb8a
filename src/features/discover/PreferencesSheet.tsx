import type {ReactNode} from 'react';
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
import {useForm, useNavigate, useSay} from '../../hooks';
import {saveProfile, useProfile} from '../profile';
import {DistanceSlider, USUAL_DISTANCE_KM} from './DistanceSlider';
import {useTexts} from './texts';

export function PreferencesSheet({onClose}: {onClose: () => void}): ReactNode {
  const t = useTexts();
  const common = useCommonTexts();
  const say = useSay();
  const {open} = useNavigate();
  const {maxDistanceKm, city, ageMin, ageMax, seekingGender} = useProfile();
  const form = useForm({
    initialValues: {maxDistanceKm},
    async onSubmit(changes) {
      const {error} = await saveProfile(changes);
      if (!error) onClose();
      return error;
    },
  });
  const km = form.values.maxDistanceKm;
  const setKm = (value: number | null) => void form.setValues({maxDistanceKm: value});
  const sought = seekingGender.map(gender => say(SOUGHT_GENDER_LABELS[gender])).join(', ');

  function leaveFor(...destination: Parameters<typeof open>) {
    onClose();
    open(...destination);
  }

  return (
    <Sheet
      visible
      title={t('preferences')}
      onClose={onClose}
      footer={<Button label={common('save')} busy={form.isSubmitting} onPress={form.submitForm} />}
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
      <FormError form={form} />
    </Sheet>
  );
}
