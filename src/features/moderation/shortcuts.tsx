import {useIsFocused} from '@react-navigation/native';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import {useEffect, useEffectEvent, useState, type ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';
import {Column, IconButton, Row, RowGroup, Sheet, SwitchRow, Tag, Text} from '../../components';
import {keyboard} from '../../services/keyboard';
import {addSlice} from '../../services/store';
import {useTexts} from './texts';

const WIDE_WINDOW = 960;

export const KEYS = {
  approve: 'a',
  reject: 'r',
  dismiss: 'd',
  take_down: 't',
  suspend: 's',
  nextItem: 'j',
  previousItem: 'k',
} as const;

// Single-key shortcuts get in the way of speech input, so they can be switched off.
const preference = addSlice(
  createSlice({
    name: 'deskShortcuts',
    initialState: {enabled: true},
    reducers: {switched: (_state, {payload}: PayloadAction<boolean>) => ({enabled: payload})},
  }),
  {lifetime: 'device'},
);

/** Open sheets, innermost last. Only the innermost hears keys, and the desk only when none is open. */
const sheets: object[] = [];

export function useIsWide(): boolean {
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
  return useIsWide() && enabled && keyboard.hasKeys;
}

function ShortcutSheet({onClose}: {onClose: () => void}) {
  const t = useTexts();
  const enabled = preference.useValue(state => state.enabled);
  useShortcuts({}, {inSheet: true});
  const rows = [
    ...(Object.keys(KEYS) as (keyof typeof KEYS)[]).map(name => [
      t(name),
      KEYS[name].toUpperCase(),
    ]),
    [t('digits'), '1–8'],
    [t('confirmKey'), 'Ctrl + Enter'],
  ] as [string, string][];

  return (
    <Sheet visible title={t('shortcuts')} onClose={onClose}>
      <Column gap="sm">
        {rows.map(([label, key]) => (
          <Row key={key} wrap justify="space-between">
            <Text>{label}</Text>
            <Tag label={key} />
          </Row>
        ))}
      </Column>
      <RowGroup>
        <SwitchRow
          label={t('shortcutsOn')}
          value={enabled}
          onChange={preference.actions.switched}
        />
      </RowGroup>
    </Sheet>
  );
}

export function ShortcutHelp(): ReactNode {
  const t = useTexts();
  const [open, setOpen] = useState(false);
  useShortcuts({'?': () => setOpen(true)});
  if (!keyboard.hasKeys) return null;
  return (
    <>
      <IconButton icon={KeyboardIcon} label={t('shortcuts')} onPress={() => setOpen(true)} />
      {open && <ShortcutSheet onClose={() => setOpen(false)} />}
    </>
  );
}
