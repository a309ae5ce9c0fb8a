import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {FormikProps} from 'formik';
import mapValues from 'lodash/mapValues';
import {useEffect, useEffectEvent, useState} from 'react';
import {randomId} from '../services/ids';
import {watchInterruption} from '../services/session';
import {addSlice} from '../services/store';

interface Input<Values = object> {
  name: string;
  /** What the form opened with, which tells what the member changed. */
  initialValues: Values;
  values: Values;
  /** The `inputId` of those values. */
  id?: string;
}

const FORMS_KEPT = 20;

const without = (all: Input[], name: string) => all.filter(input => input.name !== name);

const unsaved = addSlice(
  createSlice({
    name: 'unsavedForms',
    initialState: [] as Input[],
    reducers: {
      kept: (all, {payload}: PayloadAction<Input>) =>
        [payload, ...without(all, payload.name)].slice(0, FORMS_KEPT),
      forgotten: (all, {payload: name}: PayloadAction<string>) =>
        all.some(input => input.name === name) ? without(all, name) : all,
    },
  }),
  {lifetime: 'account'},
);

const ids = new WeakMap<object, string>();

/**
 * Names a form's values until one of them changes, also through a restart. As a write's `clientId`,
 * it makes sending the same input again the same write.
 */
export function inputId(values: object): string {
  const id = ids.get(values) ?? randomId();
  ids.set(values, id);
  return id;
}

/** What was left in this form, in the shape of `fresh`: storage turns a date into a string. */
export function keptInput<Values extends object>(
  name: string | undefined,
  fresh: Values,
): Omit<Input<Values>, 'name'> | undefined {
  const input = unsaved.get().find(kept => kept.name === name);
  if (!input) return undefined;
  // A later release may have added fields to the form.
  const added = Object.fromEntries(
    Object.entries(fresh).filter(([field]) => !(field in input.initialValues)),
  );
  const revived = (stored: object) =>
    mapValues({...added, ...stored}, (value: unknown, field) =>
      Reflect.get(fresh, field) instanceof Date ? new Date(value as string) : value,
    ) as Values;
  const values = revived(input.values);
  if (input.id) ids.set(values, input.id);
  return {initialValues: revived(input.initialValues), values};
}

/** Gives the form the values that it resumes with, and stores its changes until it is left. */
export function useKeptInput<Values extends object>(
  name: string | undefined,
  {initialValues, values, dirty, setFormikState}: FormikProps<Values>,
  resumed: Values | undefined,
): void {
  // Formik takes one set of values to start with. The second goes in before anything is drawn.
  const [resuming, setResuming] = useState(resumed);
  if (resuming) {
    setResuming(undefined);
    setFormikState(state => ({...state, values: resuming}));
  }

  const store = useEffectEvent((as: string) =>
    dirty
      ? unsaved.actions.kept({name: as, initialValues, values, id: inputId(values)})
      : unsaved.actions.forgotten(as),
  );
  useEffect(() => void (name && store(name)), [name, values, dirty]);

  useEffect(() => {
    if (!name) return;
    const wasInterrupted = watchInterruption();
    return () => {
      if (!wasInterrupted()) unsaved.actions.forgotten(name);
    };
  }, [name]);
}
