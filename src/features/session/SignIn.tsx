import {useState, type ReactNode} from 'react';
import {authErrors, requestCode, signIn} from '#contract/auth/endpoints';
import {cleanEmail, CODE_LIFETIME_MINUTES, codeRule, emailRule} from '#contract/auth/rules';
import {bind, Button, Column, FormError, Screen, Text, TextInput, useToast} from '../../components';
import {useForm, useMutation} from '../../hooks';
import {call} from '../../services/http';
import {openSession} from './signInOut';
import {useTexts} from './texts';

function Lead({heading, children}: {heading: string; children: string}) {
  return (
    <Column gap="sm">
      <Text variant="title" level={2}>
        {heading}
      </Text>
      <Text color="muted">{children}</Text>
    </Column>
  );
}

interface StepProps {
  title: string;
  email: string;
}

function EmailStep({title, email, onSent}: StepProps & {onSent: (email: string) => void}) {
  const t = useTexts();
  const form = useForm({
    initialValues: {email},
    rules: {email: value => emailRule(value.trim())},
    async onSubmit(body) {
      const {error} = await call(requestCode, {body});
      if (!error) onSent(cleanEmail(body.email));
      return error;
    },
  });
  return (
    <Screen
      title={title}
      footer={<Button label={t('sendCode')} busy={form.isSubmitting} onPress={form.submitForm} />}
    >
      <Lead heading={t('askEmail')}>{t('whyEmail')}</Lead>
      <TextInput
        {...bind(form, 'email')}
        label={t('email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
      />
      <FormError form={form} />
    </Screen>
  );
}

function CodeStep({title, email, onBack}: StepProps & {onBack: () => void}) {
  const t = useTexts();
  const toast = useToast();
  const resending = useMutation(requestCode);
  const form = useForm({
    initialValues: {code: ''},
    rules: {code: codeRule},
    async onSubmit({code}) {
      const error = await openSession(options => call(signIn, {body: {...options, email, code}}));
      const wrongCode = error?.code === authErrors.invalid_code.code;
      return wrongCode ? {...error, fields: {code: error.message}} : error;
    },
  });

  async function resend() {
    const {error} = await resending.run({body: {email}});
    form.resetForm({status: error?.message});
    if (!error) toast(t('resent'));
  }

  return (
    <Screen
      title={title}
      onBack={onBack}
      footer={<Button label={t('continue')} busy={form.isSubmitting} onPress={form.submitForm} />}
    >
      <Lead heading={t('askCode')}>{t('codeSent', {email, minutes: CODE_LIFETIME_MINUTES})}</Lead>
      <TextInput
        {...bind(form, 'code')}
        label={t('code')}
        hint={t('noCode')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={form.submitForm}
        style={{letterSpacing: 6}}
      />
      <FormError form={form} />
      <Button variant="quiet" label={t('resend')} busy={resending.isRunning} onPress={resend} />
    </Screen>
  );
}

/** Joining and signing in are the same two steps, so neither reveals who has an account. */
export function SignIn({intent}: {intent: 'createAccount' | 'signIn'}): ReactNode {
  const title = useTexts()(intent);
  const [{email, sent}, setProgress] = useState({email: '', sent: false});
  return sent ? (
    <CodeStep title={title} email={email} onBack={() => setProgress({email, sent: false})} />
  ) : (
    <EmailStep title={title} email={email} onSent={to => setProgress({email: to, sent: true})} />
  );
}
