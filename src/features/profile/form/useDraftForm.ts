import {useEffect, useEffectEvent} from 'react';
import {listUnusedPhotos} from '#contract/photos/endpoints';
import {useForm, type Form, type FormRules} from '../../../hooks';
import {call, type ApiError} from '../../../services/http';
import {isUnsent, useUploads, type PhotoSlot, type Uploads} from '../../photos';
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

const isUnplaced = (photo: PhotoSlot) => !isUnsent(photo) && !photo.reviewStatus;

export function useDraftForm(options: {
  initialValues: Draft;
  keptAs?: string;
  rules: FormRules<Draft>;
  onSubmit: (draft: Draft) => Promise<ApiError | undefined>;
}): DraftForm {
  const form = useForm(options);
  // `setValues` starts from the last render, and two uploads can end before the next.
  function changePhotos(change: (photos: PhotoSlot[]) => PhotoSlot[]) {
    let {values} = form;
    form.setFormikState(state => {
      values = {...state.values, photos: change(state.values.photos)};
      return {...state, values};
    });
    void form.validateForm(values);
  }
  const uploads = useUploads(form.values.photos, changePhotos, !options.keptAs);

  // The addresses of a resumed draft's uploads may have expired, and after a week the uploads too.
  const refreshUploaded = useEffectEvent(async () => {
    const resumed = form.values.photos.filter(isUnplaced);
    const {data} = resumed.length > 0 ? await call(listUnusedPhotos) : {};
    if (!data) return;
    changePhotos(photos =>
      photos.flatMap<PhotoSlot>(photo =>
        isUnplaced(photo) && resumed.some(({id}) => id === photo.id)
          ? data.items.filter(({id}) => id === photo.id)
          : photo,
      ),
    );
  });
  useEffect(() => void refreshUploaded(), []);

  return {form, uploads};
}
