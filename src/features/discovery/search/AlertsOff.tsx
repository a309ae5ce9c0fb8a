import BellOff from 'lucide-react-native/icons/bell-off';
import type {ReactNode} from 'react';
import {
  changeNotificationSettings,
  getNotificationSettings,
} from '#contract/notifications/endpoints';
import {Banner, useToast} from '../../../components';
import {useMutation, useQuery, useTexts} from '../../../hooks';

/** Settings can silence every alert. Stands wherever one is promised, in place of `children`. */
export function AlertsOff({children}: {children?: ReactNode}): ReactNode {
  const t = useTexts('search');
  const toast = useToast();
  const settings = useQuery(getNotificationSettings, {}).data;
  const change = useMutation(changeNotificationSettings);

  async function turnOn() {
    const {error} = await change.run({body: {matches: true}});
    if (error) toast(error.message);
  }

  if (settings?.matches !== false) return children;
  const action = {label: t('turnAlertsOn'), onPress: turnOn};
  return <Banner icon={BellOff} message={t('alertsOff')} action={action} />;
}
