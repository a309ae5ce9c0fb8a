import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {FormikProps} from 'formik';
import mapValues from 'lodash/mapValues';
import {useEffect, useEffectEvent, useState} from 'react';
import {session} from '../services/session';
import {addSlice} from '../services/store';

interface Input<Values = object> {
  name: string;
  /** What the form opened with, which tells what the member changed. */
  initialValues: Values;
  values: Values;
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

/** What was left in this form, in the shape of `fresh`: storage turns a date into a string. */
export function keptInput<Values extends object>(
  name: string | undefined,
  fresh: Values,
): Omit<Input<Values>, 'name'> | undefined {
  const input = unsaved.get().find(kept => kept.name === name);
  const revived = (stored: object) =>
    mapValues(fresh, (value, field) => {
      if (!(field in stored)) return value;
      const kept: unknown = Reflect.get(stored, field);
      return value instanceof Date ? new Date(kept as string) : kept;
    }) as Values;
  return input && {initialValues: revived(input.initialValues), values: revived(input.values)};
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
    dirty ? unsaved.actions.kept({name: as, initialValues, values}) : unsaved.actions.forgotten(as),
  );
  useEffect(() => void (name && store(name)), [name, values, dirty]);

  useEffect(() => {
    if (!name) return;
    const opened = session.get();
    return () => {
      // A form that closes with its session was not left by the member.
      const {userId, suspended} = session.get();
      if (userId === opened.userId && suspended === opened.suspended)
        unsaved.actions.forgotten(name);
    };
  }, [name]);
}
