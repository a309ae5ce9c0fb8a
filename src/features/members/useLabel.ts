import type {Gender} from '#contract/catalogue/ids';
import {labelOf, type Label} from '#contract/catalogue/labels';
import {useLanguage} from '../../hooks';

/** Words a catalogue label in the app's language, for a member of this gender if it is known. */
export function useLabel(gender?: Gender | null): (label: Label) => string {
  const language = useLanguage();
  return label => labelOf(label, language, gender);
}
