import {useForm, type Form, type FormRules} from '../../../hooks';
import type {ApiError} from '../../../services/http';
import {useUploads, type Uploads} from '../../photos';
import type {Draft} from './draft';

export interface DraftForm {
  form: Form<Draft>;
  uploads: Uploads;
}

const DRAFT_NAMES: Record<string, keyof Draft> = {cityId: 'town', photoIds: 'photos'};

/** The refusal with its fields named as the form names them. */
export function inDraftTerms(error: ApiError): ApiError {
  const fields = Object.entries(error.fields ?? {}).map(([name, message]) => [
    DRAFT_NAMES[name] ?? name,
    message,
  ]);
  return {...error, fields: Object.fromEntries(fields) as ApiError['fields']};
}

export function useDraftForm(options: {
  initialValues: Draft;
  keptAs?: string;
  rules: FormRules<Draft>;
  onSubmit: (draft: Draft) => Promise<ApiError | undefined>;
}): DraftForm {
  const form = useForm(options);
  const uploads = useUploads(photo => {
    void form.setValues(draft => ({...draft, photos: [...draft.photos, photo]}));
  });
  return {form, uploads};
}
