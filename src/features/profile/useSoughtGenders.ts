import capitalize from 'lodash/capitalize';
import {useSay} from '../../hooks';
import {useProfile} from '../auth';

/** "Women, non-binary people" */
export function useSoughtGenders(): string {
  const say = useSay();
  const labels = useProfile().seekingGender.map(gender => say(`catalogue:soughtGender.${gender}`));
  return capitalize(labels.join(', '));
}
