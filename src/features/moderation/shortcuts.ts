import {useIsFocused} from '@react-navigation/native';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {useEffect, useEffectEvent} from 'react';
import {useWindowDimensions} from 'react-native';
import {keyboard} from '../../services/keyboard';
import {addSlice} from '../../services/store';

const WIDE_WINDOW = 960;

export const KEYS = {
  approve: 'a',
  reject: 'r',
  dismiss: 'd',
  take_down_photo: 'p',
  take_down: 't',
  suspend: 's',
  nextItem: 'j',
  previousItem: 'k',
} as const;

// Single-key shortcuts get in the way of speech input, so they can be switched off.
export const preference = addSlice(
  createSlice({
    name: 'deskShortcuts',
    initialState: {enabled: true},
    reducers: {switched: (_state, {payload}: PayloadAction<boolean>) => ({enabled: payload})},
  }),
  {lifetime: 'device'},
);

/** Open sheets, innermost last. Only the innermost hears keys, and the desk only when none is open. */
const sheets: object[] = [];

export function useFitsDesk(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale >= WIDE_WINDOW;
}

export function useShortcuts(
  actions: Record<string, (() => unknown) | undefined>,
  {inSheet = false} = {},
): void {
  const enabled = preference.useValue(state => state.enabled);
  const focused = useIsFocused();
  const onKey = useEffectEvent((key: string) => {
    const action = actions[key];
    action?.();
    return action !== undefined;
  });

  useEffect(() => {
    if (!enabled || !focused) return;
    const layer = inSheet ? {} : undefined;
    if (layer) sheets.push(layer);
    const stop = keyboard.listen(key => sheets.at(-1) === layer && onKey(key));
    return () => {
      stop();
      if (layer) sheets.splice(sheets.indexOf(layer), 1);
    };
  }, [enabled, focused, inSheet]);
}

/** Whether to print keys beside the actions that they trigger. */
export function useShowsKeys(): boolean {
  const enabled = preference.useValue(state => state.enabled);
  return useFitsDesk() && enabled && keyboard.hasKeys;
}
