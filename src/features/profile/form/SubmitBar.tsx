import type {ReactNode} from 'react';
import {Button, FieldError, FormError} from '../../../components';
import {useOnline, useTexts} from '../../../hooks';
import type {DraftForm} from './useDraftForm';

interface SubmitBarProps extends DraftForm {
  label: string;
  /** For a step that sends nothing yet, and so waits neither for a connection nor for photos. */
  worksOffline?: boolean;
}

/** The form's button. A field's error may be scrolled out of sight, so it is also flagged here. */
export function SubmitBar({form, uploads, label, worksOffline}: SubmitBarProps): ReactNode {
  const t = useTexts('profileForm');
  const online = useOnline();
  const sending = uploads.isSending && !worksOffline;
  const refused = form.submitCount > 0 && Object.keys(form.errors).length > 0;
  return (
    <>
      <FieldError message={refused ? t('checkFields') : undefined} />
      <FormError form={form} />
      <Button
        label={sending ? t('sendingPhotos') : label}
        busy={form.isSubmitting || sending}
        disabled={!online && !worksOffline}
        onPress={form.submitForm}
      />
    </>
  );
}
