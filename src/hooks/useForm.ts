import {NavigationContext} from '@react-navigation/native';
import {useFormik, yupToFormErrors, type FormikErrors, type FormikProps} from 'formik';
import {use, useEffect, useEffectEvent, useRef, useState} from 'react';
import {mixed, object} from 'yup';
import type {Wording} from '#contract/common/wording';
import {onLateOutcome, type ApiError} from '../services/http';
import {keptInput, useKeptInput} from './useKeptInput';
import {useReconnect} from './useReconnect';
import {noteSubmitAttempt} from './useSubmitAttempt';
import {useSay} from './useTexts';

/** The contract's `Rule`s by field. Each also gets all the values, to compare one with another. */
export type FormRules<Values> = {
  [Name in keyof Values]?: (value: Values[Name], values: Values) => Wording | null;
};

interface FormOptions<Values> {
  initialValues: Values;
  rules?: FormRules<Values>;
  /** Under this name, unsaved input outlives a restart and an expired session. Leaving erases it. */
  keptAs?: string;
  /** Return the server's refusal to have it shown by its field, or else by `FormError`. */
  onSubmit: (values: Values) => Promise<ApiError | undefined | void> | void;
}

export type Form<Values> = FormikProps<Values>;

export function useForm<Values extends object>({
  initialValues,
  rules = {},
  keptAs,
  onSubmit,
}: FormOptions<Values>): Form<Values> {
  const say = useSay();
  const [kept] = useState(() => keptInput(keptAs, initialValues));
  const unconfirmed = useRef<{writeKey?: string; values: Values}>(null);

  function validate(values: Values): FormikErrors<Values> {
    const fields = (Object.keys(rules) as (keyof Values)[]).map(name => [
      name,
      mixed()
        .nullable()
        .test((_, {createError}) => {
          const wording = rules[name]?.(values[name], values);
          return !wording || createError({message: () => say(wording)});
        }),
    ]);
    try {
      object(Object.fromEntries(fields)).validateSync(values, {abortEarly: false, strict: true});
      return {};
    } catch (invalid) {
      return yupToFormErrors(invalid);
    }
  }

  const form = useFormik<Values>({
    initialValues: kept?.initialValues ?? initialValues,
    validate,
    // Values are checked as they change; checking again on blur would wipe the server's errors.
    validateOnBlur: false,
    async onSubmit(values, {setErrors, setStatus}) {
      setStatus(undefined);
      unconfirmed.current = null;
      const refusal = await onSubmit(values);
      if (!refusal) return;
      if (refusal.unconfirmed) unconfirmed.current = {writeKey: refusal.writeKey, values};
      const byField = Object.entries(refusal.fields ?? {}).filter(([name]) => name in values);
      if (byField.length > 0) setErrors(Object.fromEntries(byField) as FormikErrors<Values>);
      else setStatus(refusal.message);
    },
  });

  useReconnect(() => {
    if (form.status === say('common:localErrors.offline')) form.setStatus(undefined);
  });
  useKeptInput(keptAs, form, kept?.values);

  // A busy button ignores presses, but a keyboard's Enter would submit again.
  const attempt = useRef<Promise<unknown>>(null);
  const submitForm = async () => {
    noteSubmitAttempt();
    attempt.current ??= form.submitForm().finally(() => (attempt.current = null));
    await attempt.current;
  };

  // Sent again, a write that did arrive only fetches its answer, and the form goes on as usual.
  const navigation = use(NavigationContext);
  const settle = useEffectEvent((key: string, done: boolean) => {
    if (unconfirmed.current?.writeKey !== key) return;
    form.setStatus(undefined);
    const isAsSent = unconfirmed.current.values === form.values;
    if (done && isAsSent && navigation?.isFocused()) void submitForm();
  });
  useEffect(() => onLateOutcome((key, done) => settle(key, done)), []);

  return {...form, submitForm};
}
