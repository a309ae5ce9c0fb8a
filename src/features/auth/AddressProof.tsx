import {useEffect, useEffectEvent, useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {authErrors} from '#contract/auth/endpoints';
import {cleanEmail, CODE_LIFETIME_MINUTES, codeRule, emailRule} from '#contract/auth/rules';
import {
  bind,
  Button,
  Column,
  Screen,
  SubmitButton,
  typography,
  Text,
  TextInput,
  useHardwareBack,
  useToast,
} from '../../components';
import {useForm, useTexts} from '../../hooks';
import type {ApiError} from '../../services/http';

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

interface AddressProofProps {
  title: string;
  heading: string;
  explanation: string;
  sendCode: (email: string) => Promise<ApiError | undefined>;
  submitCode: (proof: {email: string; code: string}) => Promise<ApiError | undefined>;
  /** Under the address field. */
  children?: ReactNode;
}

type StepProps = AddressProofProps & {email: string};

function EmailStep(props: StepProps & {onSent: (email: string) => void}) {
  const {title, heading, explanation, email, sendCode, onSent, children} = props;
  const t = useTexts('auth');
  const form = useForm({
    initialValues: {email},
    rules: {email: value => emailRule(value.trim())},
    async onSubmit(body) {
      const error = await sendCode(body.email);
      if (!error) onSent(cleanEmail(body.email));
      return error;
    },
  });
  return (
    <Screen title={title} footer={<SubmitButton form={form} label={t('sendCode')} />}>
      <Lead heading={heading}>{explanation}</Lead>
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
      {children}
    </Screen>
  );
}

function CodeStep({title, email, sendCode, submitCode, onBack}: StepProps & {onBack: () => void}) {
  const t = useTexts('auth');
  const toast = useToast();
  const [resending, setResending] = useState(false);
  useHardwareBack(onBack);
  const form = useForm({
    initialValues: {code: ''},
    rules: {code: codeRule},
    async onSubmit({code}) {
      const error = await submitCode({email, code});
      const wrongCode = error?.code === authErrors.invalid_code.code;
      return wrongCode ? {...error, fields: {code: error.message}} : error;
    },
  });

  // The last digit, or a code that the phone fills in, goes on by itself.
  const {code: typed} = form.values;
  const submit = useEffectEvent(() => void form.submitForm());
  useEffect(() => {
    if (!codeRule(typed)) submit();
  }, [typed]);

  async function resend() {
    setResending(true);
    const error = await sendCode(email);
    setResending(false);
    form.resetForm({status: error?.message});
    if (!error) toast(t('resent'));
  }

  return (
    <Screen
      title={title}
      onBack={onBack}
      footer={<SubmitButton form={form} label={t('continue')} />}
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
        style={styles.code}
      />
      <Button variant="quiet" label={t('resend')} busy={resending} onPress={resend} />
    </Screen>
  );
}

/** Two steps that prove an address: type it, then type the code that was mailed to it. */
export function AddressProof(props: AddressProofProps): ReactNode {
  const [{email, sent}, setProgress] = useState({email: '', sent: false});
  return sent ? (
    <CodeStep {...props} email={email} onBack={() => setProgress({email, sent: false})} />
  ) : (
    <EmailStep {...props} email={email} onSent={to => setProgress({email: to, sent: true})} />
  );
}

const styles = StyleSheet.create({
  code: {...typography.heading, letterSpacing: 10, textAlign: 'center'},
});
