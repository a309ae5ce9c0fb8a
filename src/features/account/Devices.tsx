import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactNode} from 'react';
import {endSession, listSessions, type SignedInDevice} from '#contract/account/endpoints';
import {
  Button,
  ListRow,
  Loaded,
  RowGroup,
  Screen,
  Text,
  useConfirm,
  useToast,
} from '../../components';
import {useFormats, useMutation, useQuery, useTexts} from '../../hooks';

function DeviceRow({device}: {device: SignedInDevice}) {
  const t = useTexts('account');
  const formats = useFormats();
  const confirm = useConfirm();
  const toast = useToast();
  const ending = useMutation(endSession);
  const name = device.name ?? t('unknownDevice');

  async function signOut() {
    const question = {title: t('signOutQuestion'), message: name, confirmLabel: t('signOutDevice')};
    if (!(await confirm({...question, destructive: true}))) return;
    const {error} = await ending.run({params: {id: device.id}});
    if (error) toast(error.message);
  }

  if (device.current) return <ListRow icon={Smartphone} title={name} subtitle={t('thisDevice')} />;
  return (
    <ListRow
      icon={Smartphone}
      title={name}
      subtitle={t('lastUsed', {date: formats.date(device.lastUsedAt)})}
      actions={
        <Button
          variant="quiet"
          compact
          label={t('signOutDevice')}
          aria-label={t('signOutNamed', {name})}
          busy={ending.isRunning}
          onPress={signOut}
        />
      }
    />
  );
}

const thisDeviceFirst = (a: SignedInDevice, b: SignedInDevice) =>
  Number(b.current) - Number(a.current);

export function Devices(): ReactNode {
  const t = useTexts('account');
  const sessions = useQuery(listSessions, {});
  return (
    <Screen title={t('devices')}>
      <Text color="muted">{t('devicesHint')}</Text>
      <Loaded query={sessions}>
        {({items}) => (
          <RowGroup>
            {[...items].sort(thisDeviceFirst).map(device => (
              <DeviceRow key={device.id} device={device} />
            ))}
          </RowGroup>
        )}
      </Loaded>
    </Screen>
  );
}
