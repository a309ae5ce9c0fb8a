import Search from 'lucide-react-native/icons/search';
import {useState, type ReactNode} from 'react';
import {
  INTEREST_GROUPS,
  INTERESTS,
  type Interest,
  type InterestGroup,
} from '#contract/catalogue/ids';
import {foldText} from '#contract/common/text';
import type {Wording} from '#contract/common/wording';
import {Button, ChipGroup, Column, StatusText, TextInput} from '../../../components';
import {useSay, useTexts, useTranslations} from '../../../hooks';

interface InterestPickerProps {
  value: readonly Interest[];
  onChange: (interests: Interest[]) => void;
  /** A profile has both limits, and a search needs neither. */
  min?: number;
  max?: number;
  error?: string;
}

const GROUPS = Object.keys(INTEREST_GROUPS) as InterestGroup[];
// prettier-ignore
const COMMON: Interest[] = [
  'mountains', 'cooking', 'books', 'cycling', 'travelling', 'theatre', 'gardening', 'dogs', 'dancing',
];

const keyOf = (text: string) => foldText(text).replace(/[\s-]+/g, '');

/** Any language finds an interest, with or without diacritics. */
function interestsMatching(typed: string, namesOf: (wording: Wording) => string[]): Interest[] {
  const key = keyOf(typed);
  return INTERESTS.filter(interest =>
    namesOf(`catalogue:interest.${interest}`).some(name => keyOf(name).includes(key)),
  );
}

export function InterestPicker({value, onChange, min, max, error}: InterestPickerProps): ReactNode {
  const t = useTexts('profileFields');
  const say = useSay();
  const [typed, setTyped] = useState('');
  const [browsing, setBrowsing] = useState(false);
  // A chip stays in its place when it is unticked, so that a slip can be undone.
  const [offered, setOffered] = useState(() => [...new Set([...value, ...COMMON])]);
  const shortList = [...new Set([...offered, ...value])];
  const namesOf = useTranslations(typed !== '');
  const matches = typed.trim() ? interestsMatching(typed, namesOf) : null;

  function chips(label: string, interests: readonly Interest[], hideLabel = false) {
    const options = interests.map(id => ({value: id, label: say(`catalogue:interest.${id}`)}));
    function change(chosen: Interest[]) {
      setOffered(shortList);
      setTyped('');
      onChange(chosen);
    }
    return <ChipGroup key={label} {...{label, hideLabel, options, value, max}} onChange={change} />;
  }

  return (
    <Column>
      <TextInput
        label={t('interests')}
        aria-label={t('findInterest')}
        aside={t(min ? 'chosenOfRange' : 'chosen', {chosen: value.length, min, max})}
        placeholder={t('findInterestShort')}
        icon={Search}
        value={typed}
        onChange={setTyped}
        error={error}
        autoCorrect={false}
      />
      {matches?.length === 0 && (
        <StatusText variant="caption" color="muted">
          {t('noInterest')}
        </StatusText>
      )}
      {browsing && !matches?.length
        ? GROUPS.map(group =>
            chips(say(`catalogue:interestGroup.${group}`), INTEREST_GROUPS[group]),
          )
        : chips(t('interests'), matches?.length ? matches : shortList, true)}
      {!matches?.length && (
        <Button
          variant="quiet"
          label={t(browsing ? 'fewerInterests' : 'allInterests')}
          aria-expanded={browsing}
          onPress={() => setBrowsing(!browsing)}
        />
      )}
    </Column>
  );
}
