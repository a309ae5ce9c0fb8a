import Lock from 'lucide-react-native/icons/lock';
import type {ReactNode} from 'react';
import {CHOICE_FIELDS} from '#contract/discovery/choices';
import {
  getDealBreakers,
  previewDealBreakers,
  setDealBreakers,
  type DealBreakers,
} from '#contract/dealBreakers/endpoints';
import {
  Banner,
  Button,
  Column,
  FormError,
  Loaded,
  Screen,
  StatusText,
  Text,
  useDiscardGuard,
  useToast,
} from '../../components';
import {
  useDebounced,
  useForm,
  useFormats,
  useMutation,
  useOnline,
  useQuery,
  useTexts,
} from '../../hooks';
import {updateQueries} from '../../services/http';
import {useFilterWording} from '../discovery';
import {Question} from './Question';

const unansweredIn = (draft: DealBreakers) =>
  CHOICE_FIELDS.find(field => draft[field]?.accepted.length === 0);

/** How many members the choices would hide, before they are saved. */
function Effect({draft}: {draft: DealBreakers}) {
  const t = useTexts('dealBreakers');
  const {number} = useFormats();
  const {titleOf} = useFilterWording();
  const body = useDebounced(draft);
  const {data} = useQuery(previewDealBreakers, unansweredIn(body) ? null : {body}, {
    holdPrevious: true,
  });

  function sentence() {
    const unanswered = unansweredIn(draft);
    if (unanswered) return t('chooseOne', {question: titleOf(unanswered)});
    if (!data) return null;
    const {hidden, total} = data;
    return hidden === 0
      ? t('hidesNobody')
      : t('hides', {count: total, hidden: number(hidden), total: number(total)});
  }
  return (
    <StatusText variant="captionStrong" center>
      {sentence()}
    </StatusText>
  );
}

function Editor({saved}: {saved: DealBreakers}) {
  const t = useTexts('dealBreakers');
  const common = useTexts('common');
  const toast = useToast();
  const online = useOnline();
  const saving = useMutation(setDealBreakers);
  const form = useForm({
    initialValues: saved,
    async onSubmit(body) {
      const {data, error} = await saving.run({body});
      if (error) return {...error, fields: undefined};
      updateQueries(getDealBreakers, () => data);
      form.resetForm({values: data});
      toast(t('saved'));
    },
  });
  useDiscardGuard(form.dirty);

  const footer = (
    <>
      <FormError form={form} />
      <Effect draft={form.values} />
      <Button
        label={common('save')}
        busy={form.isSubmitting}
        disabled={!online || !form.dirty || unansweredIn(form.values) !== undefined}
        onPress={form.submitForm}
      />
    </>
  );
  return (
    <Screen title={t('title')} footer={footer}>
      <Text color="muted">{t('intro')}</Text>
      <Banner tone="shared" icon={Lock} message={t('private')} />
      <Column>
        {CHOICE_FIELDS.map(field => (
          <Question
            key={field}
            field={field}
            value={form.values[field]}
            onChange={value => void form.setFieldValue(field, value)}
          />
        ))}
      </Column>
    </Screen>
  );
}

export function DealBreakersForm(): ReactNode {
  const t = useTexts('dealBreakers');
  const query = useQuery(getDealBreakers);
  // Starts afresh if another device changed them, so that saving cannot undo that unseen.
  if (query.data) return <Editor key={JSON.stringify(query.data)} saved={query.data} />;
  return (
    <Screen title={t('title')}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
