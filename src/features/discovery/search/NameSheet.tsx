import type {ReactNode} from 'react';
import {textRule} from '#contract/common/text';
import {SEARCH_NAME_LENGTH} from '#contract/discovery/savedSearches';
import {
  bind,
  Sheet,
  SubmitButton,
  SwitchRow,
  TextInput,
  useConfirmDiscard,
} from '../../../components';
import {useForm, useTexts} from '../../../hooks';
import type {ApiError} from '../../../services/http';
import {AlertsOff} from './AlertsOff';

export interface Naming {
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
  const t = useTexts('search');
  const common = useTexts('common');
  const confirmDiscard = useConfirmDiscard();
  const form = useForm({
    initialValues: {name: initial.name, alert: initial.alert},
    rules: {name: textRule(SEARCH_NAME_LENGTH)},
    async onSubmit(naming) {
      const {error} = await onSave(naming);
      if (!error) onClose();
      return error;
    },
  });

  async function close() {
    if (form.values.name === initial.name || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={close}
      footer={<SubmitButton form={form} label={common('save')} />}
    >
      <TextInput
        {...bind(form, 'name')}
        label={t('name')}
        hint={hint}
        limit={SEARCH_NAME_LENGTH.max}
        selectTextOnFocus
        onSubmitEditing={form.submitForm}
      />
      <SwitchRow {...bind(form, 'alert')} flush label={t('alert')} hint={t('alertHint')} />
      {form.values.alert && <AlertsOff />}
    </Sheet>
  );
}
