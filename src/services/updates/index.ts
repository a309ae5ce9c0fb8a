import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type * as z from 'zod';
import {readKnown} from '#contract/common/unknown';
import {RELEASE} from '#contract/system/release';
import {say} from '../i18n';
import {addSlice, copiesOutdated, store} from '../store';

type Demand = {appStoreUrl?: string} | null;

/** Set while the server refuses this release as too old. */
export const updateDemand = addSlice(
  createSlice({
    name: 'updateDemand',
    initialState: null as Demand,
    reducers: {changed: (_, {payload}: PayloadAction<Demand>) => payload},
  }),
  {lifetime: 'memory'},
);

/** The release that left something out of the copies which are kept on this device. */
const skippedBy = addSlice(
  createSlice({
    name: 'skippedBy',
    initialState: null as string | null,
    reducers: {noted: (_, {payload}: PayloadAction<string>) => payload},
  }),
  {lifetime: 'session'},
);

const shortenedLists = new WeakMap<z.ZodType, string[]>();

/** Whether saving these fields would drop ids that were left out of the last answer of this kind. */
export function wouldDropUnknown(answer: z.ZodType, fields: object): boolean {
  return !!shortenedLists.get(answer)?.some(name => name in fields);
}

/** What this release can show of an answer or event, or undefined if nothing. */
export function knownPartOf<Data>(schema: z.ZodType<Data>, received: unknown): Data | undefined {
  const {value, isComplete, shortened} = readKnown(
    schema,
    received,
    say('common:localErrors.not_understood'),
  );
  shortenedLists.set(schema, shortened);
  if (!isComplete) skippedBy.actions.noted(RELEASE);
  return value;
}

/** After an update, a kept conversation must not go on saying "Update the app to see this". */
export function dropIncompleteCopies(): void {
  const release = skippedBy.get();
  if (release && release !== RELEASE) store.dispatch(copiesOutdated());
}
