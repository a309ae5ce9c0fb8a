import MapPin from 'lucide-react-native/icons/map-pin';
import {useRef, useState, type ReactNode} from 'react';
import {Keyboard, View, type ViewInstance} from 'react-native';
import {CITY_QUERY_MAX, findCities, type City} from '#contract/catalogue/endpoints';
import {
  Banner,
  ListRow,
  RowGroup,
  space,
  Spinner,
  StatusText,
  TextInput,
  useScrolling,
} from '../../../components';
import {useDebounced, useQuery, useTexts, useTownName} from '../../../hooks';

export type Town = Pick<City, 'id' | 'name'>;

interface TownFieldProps {
  label: string;
  value: Town | null;
  /** Gets null as soon as the text is no longer a chosen town. */
  onChange: (town: Town | null) => void;
  /** Where the typed text is kept, if it must outlive the field. */
  draft?: [text: string, setText: (text: string) => void];
  placeholder?: string;
  hint?: string;
  error?: string;
}

const TYPING_PAUSE_MS = 150;

export function TownField({
  value,
  onChange,
  draft,
  placeholder,
  ...field
}: TownFieldProps): ReactNode {
  const t = useTexts('profileFields');
  const common = useTexts('common');
  const townName = useTownName();
  const {bringToTop} = useScrolling();
  const frame = useRef<ViewInstance>(null);
  const ownDraft = useState('');
  const [typed, setTyped] = draft ?? ownDraft;
  const q = useDebounced(typed.trim(), TYPING_PAUSE_MS);
  const searching = !value && q !== '';
  const towns = useQuery(findCities, searching ? {query: {q}} : null, {holdPrevious: true});
  const found = searching ? towns.data?.items : undefined;
  const upToDate = q === typed.trim() && !towns.isFetching;

  function choose({id, name}: Town) {
    setTyped('');
    onChange({id, name});
    Keyboard.dismiss();
  }

  return (
    <View ref={frame} style={{gap: space.sm}}>
      <TextInput
        {...field}
        hint={found ? undefined : field.hint}
        icon={MapPin}
        placeholder={placeholder ?? t('townPlaceholder')}
        value={value ? townName(value.name) : typed}
        onChange={text => {
          setTyped(text);
          if (value) onChange(null);
        }}
        onSubmitEditing={() => upToDate && found?.[0] && choose(found[0])}
        maxLength={CITY_QUERY_MAX}
        autoCorrect={false}
        autoComplete="off"
      />
      {searching && !found && !towns.error && <Spinner />}
      {searching && towns.error && (
        <Banner
          tone="danger"
          message={towns.error.message}
          action={{label: common('retry'), onPress: towns.refetch}}
        />
      )}
      {found?.length === 0 && (
        <StatusText variant="caption" color="muted">
          {t('noTown')}
        </StatusText>
      )}
      {!!found?.length && (
        <View
          role="group"
          aria-label={t('townSuggestions')}
          onLayout={() => bringToTop(frame.current)}
        >
          <RowGroup>
            {found.map(town => (
              <ListRow
                key={town.id}
                title={townName(town.name)}
                inPlace
                subtitle={town.region}
                onPress={() => choose(town)}
              />
            ))}
          </RowGroup>
        </View>
      )}
    </View>
  );
}
