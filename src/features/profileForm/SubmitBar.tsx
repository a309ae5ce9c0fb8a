import type {ReactNode} from 'react';
import {Button, FieldError, FormError} from '../../components';
import {useTexts} from './texts';
import type {DraftForm} from './useDraftForm';

/** The form's button. A field's error may be scrolled out of sight, so it is also flagged here. */
export function SubmitBar({form, uploads, label}: DraftForm & {label: string}): ReactNode {
  const t = useTexts();
  const refused = form.submitCount > 0 && Object.keys(form.errors).length > 0;
  return (
    <>
      <FieldError message={refused ? t('checkFields') : undefined} />
      <FormError form={form} />
      <Button
        label={uploads.isSending ? t('sendingPhotos') : label}
        busy={form.isSubmitting || uploads.isSending}
        onPress={form.submitForm}
      />
    </>
  );
}
