import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {useEffect} from 'react';
import {setLanguage} from '#contract/account/me';
import {setDeviceLanguage} from '#contract/auth/endpoints';
import type {Language} from '#contract/common/wording';
import {useLanguage, useOnline} from '../../hooks';
import {call} from '../../services/http';
import {addSlice} from '../../services/store';

const told = addSlice(
  createSlice({
    name: 'languageOnServer',
    initialState: null as Language | null,
    reducers: {saved: (_, {payload}: PayloadAction<Language>) => payload},
  }),
  {lifetime: 'session'},
);

async function tell(language: Language, isChange: boolean) {
  const body = {language};
  if ((await call(setDeviceLanguage, {body})).error) return;
  if (isChange && (await call(setLanguage, {body})).error) return;
  told.actions.saved(language);
}

/** Pushes follow this device's language. Mail follows a change of it, but not a mere sign-in. */
export function useLanguageOnServer(active: boolean): void {
  const language = useLanguage();
  const online = useOnline();
  const known = told.useValue(value => value);
  useEffect(() => {
    if (active && online && known !== language) void tell(language, known !== null);
  }, [active, online, known, language]);
}
