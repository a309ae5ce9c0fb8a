import type {ReactNode} from 'react';
import {textRule} from '#contract/common/text';
import {SEARCH_NAME_LENGTH} from '#contract/discovery/savedSearches';
import {
  bind,
  Button,
  FormError,
  Sheet,
  SwitchRow,
  TextInput,
  useCommonTexts,
} from '../../components';
import {useForm} from '../../hooks';
import type {ApiError} from '../../services/http';
import {useTexts} from './texts';

interface Naming {
  name: string;
  alert: boolean;
}

interface NameSheetProps {
  title: string;
  initial: Naming;
  hint?: string;
  onSave: (naming: Naming) => Promise<{error?: ApiError}>;
  onClose: () => void;
}

/** Names a new saved search, or renames one. */
export function NameSheet({title, initial, hint, onSave, onClose}: NameSheetProps): ReactNode {
  const t = useTexts();
  const common = useCommonTexts();
  const form = useForm({
    initialValues: {name: initial.name, alert: initial.alert},
    rules: {name: textRule(SEARCH_NAME_LENGTH)},
    async onSubmit(naming) {
      const {error} = await onSave(naming);
      if (!error) onClose();
      return error;
    },
  });
  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={<Button label={common('save')} busy={form.isSubmitting} onPress={form.submitForm} />}
    >
      <TextInput
        {...bind(form, 'name')}
        label={t('name')}
        hint={hint}
        limit={SEARCH_NAME_LENGTH.max}
        onSubmitEditing={form.submitForm}
      />
      <SwitchRow {...bind(form, 'alert')} flush label={t('alert')} hint={t('alertHint')} />
      <FormError form={form} />
    </Sheet>
  );
}
