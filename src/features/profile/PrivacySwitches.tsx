import {useState, type ReactNode} from 'react';
import {RowGroup, SwitchRow, useToast} from '../../components';
import {useOnline, useTexts} from '../../hooks';
import {saveProfile} from './saveProfile';
import {useProfile} from '../auth';

const PRIVACY = ['hideAge', 'hideLastActive', 'hiddenFromSearch', 'paused', 'incognito'] as const;

/** Moves at once, and moves back with the reason if the server does not take it. */
export function ProfileSwitch({
  name,
}: {
  name: (typeof PRIVACY)[number] | 'openToFriendship';
}): ReactNode {
  const t = useTexts('profile');
  const toast = useToast();
  const online = useOnline();
  const saved = useProfile()[name];
  const [sending, setSending] = useState<boolean>();

  async function change(value: boolean) {
    if (sending !== undefined) return;
    setSending(value);
    const {error} = await saveProfile({[name]: value});
    setSending(undefined);
    if (error) toast(error.message);
  }

  return (
    <SwitchRow
      label={t(name)}
      hint={t(`${name}Hint`)}
      value={sending ?? saved}
      onChange={change}
      disabled={!online}
    />
  );
}

export function PrivacySwitches(): ReactNode {
  return (
    <RowGroup>
      {PRIVACY.map(name => (
        <ProfileSwitch key={name} name={name} />
      ))}
    </RowGroup>
  );
}
