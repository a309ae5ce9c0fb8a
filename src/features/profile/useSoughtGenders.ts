import capitalize from 'lodash/capitalize';
import {SOUGHT_GENDER_LABELS} from '#contract/catalogue/labels';
import {useSay} from '../../hooks';
import {useProfile} from '../auth';

/** "Women, non-binary people" */
export function useSoughtGenders(): string {
  const say = useSay();
  const labels = useProfile().seekingGender.map(gender => say(SOUGHT_GENDER_LABELS[gender]));
  return capitalize(labels.join(', '));
}
