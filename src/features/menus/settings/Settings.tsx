import Ban from 'lucide-react-native/icons/ban';
import Inbox from 'lucide-react-native/icons/inbox';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactNode} from 'react';
import {LANGUAGES, LOCALES} from '#contract/common/wording';
import {ListRow, RadioGroup, RowGroup, Screen, Section} from '../../../components';
import {useLanguage, useNavigate, useTexts} from '../../../hooks';
import {chooseLanguage} from '../../../services/i18n';
import {ExportDataButton} from '../../account';
import {LegalRows} from '../../publicPages';
import {NotificationSettings} from '../../notifications';
import {ConsentCard, PrivacySwitches} from '../../profile';
import {useMe, useSignOut} from '../../auth';

// Each language names itself, so that it can be found from the other one.
const LANGUAGE_OPTIONS = LANGUAGES.map(value => ({value, label: LOCALES[value].name}));

export function Settings(): ReactNode {
  const t = useTexts('settings');
  const requests = useTexts('requests');
  const language = useLanguage();
  const {open} = useNavigate();
  const {email, profile} = useMe();
  const {label: signOutLabel, signOut} = useSignOut();

  return (
    <Screen title={t('title')}>
      <RadioGroup
        label={t('language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={chooseLanguage}
      />

      {profile && (
        <Section title={t('privacy')}>
          <PrivacySwitches />
          <RowGroup>
            <ListRow
              icon={Inbox}
              title={requests('settings')}
              onPress={() => open('RequestSettings')}
            />
            <ListRow icon={Ban} title={t('blocked')} onPress={() => open('Blocked')} />
          </RowGroup>
          <ConsentCard />
        </Section>
      )}
      {profile && <NotificationSettings />}

      <Section title={t('account')}>
        <RowGroup>
          <ListRow
            icon={Mail}
            title={t('email')}
            subtitle={email}
            onPress={() => open('ChangeEmail')}
          />
          <ListRow icon={Smartphone} title={t('devices')} onPress={() => open('Devices')} />
        </RowGroup>
        <ExportDataButton />
      </Section>

      <Section title={t('about')}>
        <LegalRows pages={['ranking', 'safety', 'privacy', 'terms', 'contact']} />
      </Section>

      <RowGroup>
        <ListRow icon={LogOut} title={signOutLabel} onPress={signOut} danger />
        <ListRow
          icon={Trash}
          title={t('deleteAccount')}
          onPress={() => open('DeleteAccount')}
          danger
        />
      </RowGroup>
    </Screen>
  );
}
