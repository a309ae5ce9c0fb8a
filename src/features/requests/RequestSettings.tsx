import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {textRule} from '#contract/common/text';
import {
  changeRequestSettings,
  getRequestSettings,
  type RequestSettings as Settings,
} from '#contract/requests/endpoints';
import {FIRST_CONTACT, HIDDEN_WORD_LENGTH, HIDDEN_WORDS} from '#contract/requests/rules';
import {
  bind,
  Chip,
  Column,
  Loaded,
  RadioGroup,
  Row,
  Screen,
  Section,
  SubmitButton,
  Text,
  TextInput,
  useToast,
} from '../../components';
import {useForm, useOnline, useQuery, useTexts} from '../../hooks';
import {call, updateQueries, type ApiError} from '../../services/http';

async function save(body: Partial<Settings>): Promise<ApiError | undefined> {
  const {data, error} = await call(changeRequestSettings, {body});
  // The next change to the words starts from this list, so it cannot wait for a reload.
  if (data) updateQueries(getRequestSettings, () => data);
  return error;
}

function NewWord({words}: {words: string[]}) {
  const t = useTexts('requests');
  const form = useForm({
    keptAs: 'hiddenWord',
    initialValues: {word: ''},
    rules: {word: textRule(HIDDEN_WORD_LENGTH)},
    async onSubmit({word}) {
      const error = await save({hiddenWords: [...words, word]});
      if (!error) form.resetForm();
      return error;
    },
  });
  if (words.length >= HIDDEN_WORDS.max)
    return <Text color="muted">{t('wordsFull', {max: HIDDEN_WORDS.max})}</Text>;
  return (
    <>
      <TextInput label={t('word')} autoCapitalize="none" {...bind(form, 'word')} />
      <SubmitButton form={form} label={t('addWord')} />
    </>
  );
}

function Choices({firstContact, hiddenWords}: Settings) {
  const t = useTexts('requests');
  const toast = useToast();
  const online = useOnline();

  async function change(body: Partial<Settings>) {
    const error = await save(body);
    if (error) toast(error.message);
  }

  return (
    <Column gap="xl">
      <RadioGroup
        label={t('firstContact')}
        hint={t('firstContactHint')}
        options={FIRST_CONTACT.map(value => ({value, label: t(`from.${value}`)}))}
        value={firstContact}
        onChange={value => void change({firstContact: value})}
      />
      <Section title={t('words')} hint={t('wordsHint')}>
        {hiddenWords.length > 0 && (
          <Row wrap>
            {hiddenWords.map(word => (
              <Chip
                key={word}
                icon={X}
                label={word}
                aria-label={t('removeWord', {word})}
                disabled={!online}
                onPress={() =>
                  void change({hiddenWords: hiddenWords.filter(kept => kept !== word)})
                }
              />
            ))}
          </Row>
        )}
        <NewWord words={hiddenWords} />
      </Section>
    </Column>
  );
}

export function RequestSettings(): ReactNode {
  const t = useTexts('requests');
  return (
    <Screen title={t('settings')}>
      <Loaded query={useQuery(getRequestSettings, {}, {keep: 1})}>
        {settings => <Choices {...settings} />}
      </Loaded>
    </Screen>
  );
}
