import BellOff from 'lucide-react-native/icons/bell-off';
import type {ReactNode} from 'react';
import {
  changeNotificationSettings,
  getNotificationSettings,
} from '#contract/notifications/endpoints';
import {NOTIFICATION_KINDS, type NotificationKind} from '#contract/notifications/kinds';
import {Banner, Loaded, RowGroup, Section, SwitchRow, useToast} from '../../components';
import {useOnline, useQuery, useSettingsAction, useTexts} from '../../hooks';
import {call, updateQueries} from '../../services/http';
import {askPermission, usePushPermission} from './permission';

function PermissionBanner() {
  const t = useTexts('notifications');
  const permission = usePushPermission();
  const settings = useSettingsAction();
  if (permission === null || permission === 'granted') return null;

  const actions = {
    askable: {label: t('turnOn'), onPress: askPermission},
    denied: settings,
    unsupported: undefined,
  };
  return (
    <Banner
      tone={permission === 'unsupported' ? 'neutral' : 'notice'}
      icon={BellOff}
      message={t(permission)}
      action={actions[permission]}
    />
  );
}

export function NotificationSettings(): ReactNode {
  const t = useTexts('notifications');
  const toast = useToast();
  const online = useOnline();
  const query = useQuery(getNotificationSettings, {}, {keep: 1});

  async function change(kind: NotificationKind | 'email', wanted: boolean) {
    const show = (value: boolean) =>
      updateQueries(getNotificationSettings, settings => ({...settings, [kind]: value}));
    show(wanted);
    const {error} = await call(changeNotificationSettings, {body: {[kind]: wanted}});
    show(error ? !wanted : wanted);
    if (error) toast(error.message);
  }

  return (
    <Section title={t('title')} hint={t('discreet')}>
      <PermissionBanner />
      <Loaded query={query}>
        {settings => (
          <RowGroup>
            {NOTIFICATION_KINDS.map(kind => (
              <SwitchRow
                key={kind}
                label={t(kind)}
                value={settings[kind]}
                disabled={!online}
                onChange={wanted => change(kind, wanted)}
              />
            ))}
            <SwitchRow
              label={t('email')}
              hint={t('emailHint')}
              value={settings.email}
              disabled={!online}
              onChange={wanted => change('email', wanted)}
            />
          </RowGroup>
        )}
      </Loaded>
    </Section>
  );
}
