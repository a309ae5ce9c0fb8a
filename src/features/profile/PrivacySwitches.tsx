import {useState, type ReactNode} from 'react';
import {RowGroup, SwitchRow, useToast} from '../../components';
import {useOnline, useTexts} from '../../hooks';
import {saveProfile, useSavedToast} from './saveProfile';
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
  const profile = useProfile();
  const announceSaved = useSavedToast();
  const [sending, setSending] = useState<boolean>();

  async function change(value: boolean) {
    if (sending !== undefined) return;
    setSending(value);
    const {data, error} = await saveProfile({[name]: value});
    setSending(undefined);
    if (error) toast(error.message);
    else if (data.reviewStatus !== profile.reviewStatus) announceSaved(profile, data);
  }

  return (
    <SwitchRow
      label={t(name)}
      hint={t(`${name}Hint`)}
      value={sending ?? profile[name]}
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
