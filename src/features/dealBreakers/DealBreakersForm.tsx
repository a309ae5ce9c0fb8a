import Lock from 'lucide-react-native/icons/lock';
import type {ReactNode} from 'react';
import {CHOICE_FIELDS} from '#contract/discovery/choices';
import {
  getDealBreakers,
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
  Text,
  useDiscardGuard,
  useToast,
} from '../../components';
import {useForm, useMutation, useOnline, useQuery, useTexts} from '../../hooks';
import {updateQueries} from '../../services/http';
import {Effect, unansweredIn} from './Effect';
import {Question} from './Question';

function Editor({saved}: {saved: DealBreakers}) {
  const t = useTexts('dealBreakers');
  const common = useTexts('common');
  const toast = useToast();
  const online = useOnline();
  const saving = useMutation(setDealBreakers);
  const form = useForm({
    initialValues: saved,
    keptAs: `dealBreakers:${JSON.stringify(saved)}`,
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
