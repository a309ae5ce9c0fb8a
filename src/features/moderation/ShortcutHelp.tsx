import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import {useState, type ReactNode} from 'react';
import {Column, IconButton, Row, RowGroup, Sheet, SwitchRow, Tag, Text} from '../../components';
import {useTexts} from '../../hooks';
import {keyboard} from '../../services/keyboard';
import {KEYS, preference, useShortcuts} from './shortcuts';

function ShortcutSheet({onClose}: {onClose: () => void}) {
  const t = useTexts('moderation');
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
  const t = useTexts('moderation');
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
