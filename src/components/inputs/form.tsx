import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactNode} from 'react';
import {useOnline, type Form} from '../../hooks';
import {Banner} from '../Banner';
import {Button} from '../Button';

export interface Binding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

/**
 * Ties any input to a form's field: `<TextInput label={...} {...bind(form, 'email')} />`.
 * Its error shows once the field is touched, which submitting does to all of them.
 */
export function bind<Values, Name extends keyof Values & string>(
  form: Form<Values>,
  name: Name,
): Binding<Values[Name]> {
  const error: unknown = form.errors[name];
  const shown = form.submitCount > 0 || form.touched[name] !== undefined;
  return {
    value: form.values[name],
    onChange: value => void form.setFieldValue(name, value),
    error: shown && typeof error === 'string' ? error : undefined,
  };
}

/** A refusal that belongs to no one field. Put it just above the submit button. */
export function FormError({form}: {form: {status?: string}}): ReactNode {
  return form.status ? <Banner tone="danger" icon={CircleAlert} message={form.status} /> : null;
}

/** A screen's footer: the form's refusal over its button, which waits for a connection. */
export function SubmitButton<Values>({
  form,
  label,
}: {
  form: Form<Values>;
  label: string;
}): ReactNode {
  const online = useOnline();
  return (
    <>
      <FormError form={form} />
      <Button label={label} busy={form.isSubmitting} disabled={!online} onPress={form.submitForm} />
    </>
  );
}
