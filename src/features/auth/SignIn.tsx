import type {ReactNode} from 'react';
import {requestCode, signIn} from '#contract/auth/endpoints';
import {Column, Text} from '../../components';
import {useTexts} from '../../hooks';
import {call} from '../../services/http';
import {LegalLinks} from '../publicPages';
import {AddressProof, type MailedLink} from './AddressProof';
import {openSession} from './signInOut';

/** Joining and signing in are the same two steps, so neither reveals who has an account. */
export function SignIn({
  intent,
  link,
}: {
  intent: 'createAccount' | 'signIn';
  link?: MailedLink;
}): ReactNode {
  const t = useTexts('auth');
  return (
    <AddressProof
      purpose="signIn"
      link={link}
      title={t(intent)}
      heading={t('askEmail')}
      explanation={t('whyEmail')}
      sendCode={async email => (await call(requestCode, {body: {email}})).error}
      submitCode={proof => openSession(options => call(signIn, {body: {...options, ...proof}}))}
    >
      <Column gap="none">
        <Text variant="caption" color="muted" center>
          {t('accepting')}
        </Text>
        <LegalLinks pages={['terms', 'privacy']} />
      </Column>
    </AddressProof>
  );
}
