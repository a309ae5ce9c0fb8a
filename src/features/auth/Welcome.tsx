import {useIsFocused} from '@react-navigation/native';
import Languages from 'lucide-react-native/icons/languages';
import {createContext, use, useEffect, useEffectEvent, type ReactNode} from 'react';
import {Image, StyleSheet} from 'react-native';
import {TRIAL_DAYS} from '#contract/billing/rules';
import {LANGUAGES, LOCALES} from '#contract/common/wording';
import couple from '../../../assets/images/welcome.png';
import {Banner, Button, Column, Screen, space, Text} from '../../components';
import {useLanguage, useNavigate, useTexts} from '../../hooks';
import {chooseLanguage} from '../../services/i18n';
import {session} from '../../services/session';
import {useAwaitedAddress} from './awaitedCodes';

/** Lets an entry point add something under the two buttons. */
export const WelcomeAddition = createContext<ReactNode>(null);

export function Welcome(): ReactNode {
  const t = useTexts('auth');
  const navigate = useNavigate();
  const language = useLanguage();
  const expired = session.useValue(({expiredUserId}) => expiredUserId !== null);
  const signIn = {label: t('signIn'), onPress: () => navigate.open('SignIn')};
  const createAccount = {label: t('createAccount'), onPress: () => navigate.open('CreateAccount')};

  // A phone may close the app while its owner is reading the mail.
  const awaited = useAwaitedAddress('signIn');
  const focused = useIsFocused();
  const resume = useEffectEvent(() => {
    if (awaited && focused) navigate.open('SignIn');
  });
  useEffect(() => resume(), []);

  return (
    <Screen title={t('welcome')} header={null}>
      <Column grow gap="none" style={styles.picture}>
        {LANGUAGES.filter(other => other !== language).map(other => (
          <Button
            key={other}
            variant="quiet"
            compact
            icon={Languages}
            label={LOCALES[other].name}
            onPress={() => chooseLanguage(other)}
            style={styles.language}
          />
        ))}
        <Image aria-hidden source={couple} resizeMode="contain" style={styles.couple} />
      </Column>
      <Column>
        <Text variant="display" level={1}>
          {t('promise')}
        </Text>
        {expired ? <Banner message={t('expired')} /> : <Text color="muted">{t('purpose')}</Text>}
      </Column>
      <Column>
        {expired ? (
          <>
            <Button {...signIn} />
            <Button variant="secondary" {...createAccount} />
          </>
        ) : (
          <>
            <Button {...createAccount} />
            <Button variant="secondary" {...signIn} />
            <Text variant="caption" color="muted" center>
              {t('trial', {days: TRIAL_DAYS})}
            </Text>
          </>
        )}
      </Column>
      {use(WelcomeAddition)}
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: {minHeight: 240},
  language: {alignSelf: 'flex-end', marginRight: -space.md},
  couple: {flex: 1, width: '100%', height: undefined},
});
