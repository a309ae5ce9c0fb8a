import {useEffect, useEffectEvent, useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {authErrors} from '#contract/auth/endpoints';
import {
  cleanEmail,
  CODE_LIFETIME_MINUTES,
  codeRule,
  emailRule,
  readableEmail,
} from '#contract/auth/rules';
import {commonErrors} from '#contract/common/errors';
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
import {likelyAddress} from './likelyAddress';
import {awaitedCodes, useAwaitedAddress, type Purpose} from './awaitedCodes';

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

/** What a mailed link carries. */
export interface MailedLink {
  email?: string;
  code?: string;
}

interface AddressProofProps {
  purpose: Purpose;
  link?: MailedLink;
  title: string;
  heading: string;
  explanation: string;
  sendCode: (email: string) => Promise<ApiError | undefined>;
  submitCode: (proof: {email: string; code: string}) => Promise<ApiError | undefined>;
  /** Under the address field. */
  children?: ReactNode;
}

type StepProps = AddressProofProps & {email: string};

function EmailStep(props: StepProps) {
  const {title, heading, explanation, email, sendCode, children} = props;
  const t = useTexts('auth');
  const form = useForm({
    initialValues: {email},
    rules: {email: emailRule},
    onSubmit: body => sendCode(cleanEmail(body.email)),
  });
  const likely = likelyAddress(form.values.email);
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
      {likely && (
        <Button
          variant="secondary"
          label={t('didYouMean', {email: likely})}
          onPress={() => void form.setFieldValue('email', likely)}
        />
      )}
      {children}
    </Screen>
  );
}

function CodeStep(props: StepProps & {onBack: () => void}) {
  const {title, email, sendCode, submitCode, onBack} = props;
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

  const likely = likelyAddress(email);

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
      <Lead heading={t('askCode')}>
        {t('codeSent', {email: readableEmail(email), minutes: CODE_LIFETIME_MINUTES})}
      </Lead>
      <TextInput
        {...bind(form, 'code')}
        label={t('code')}
        hint={likely ? t('mistyped', {email: likely}) : t('noCode')}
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

/** Waits for a press, because some mail scanners run a page's scripts. */
function LinkStep(props: StepProps & {code: string; onBack: () => void}) {
  const {title, email, code, submitCode, onBack} = props;
  const t = useTexts('auth');
  const form = useForm({initialValues: {}, onSubmit: () => submitCode({email, code})});
  return (
    <Screen title={title} footer={<SubmitButton form={form} label={t('continue')} />}>
      <Lead heading={t('confirmLink')}>{t('linkFor', {email: readableEmail(email)})}</Lead>
      <Button variant="quiet" label={t('notThisLink')} onPress={onBack} />
    </Screen>
  );
}

/** Two steps that prove an address: type it, then type the code that was mailed to it. */
export function AddressProof(given: AddressProofProps): ReactNode {
  const {purpose, link} = given;
  const t = useTexts('auth');
  const awaited = useAwaitedAddress(purpose);
  const [typed, setTyped] = useState('');
  const [declinedCode, setDeclinedCode] = useState<string>();

  const props: AddressProofProps = {
    ...given,
    async sendCode(email) {
      const error = await given.sendCode(email);
      if (!error) awaitedCodes.actions.sent({purpose, email, at: Date.now()});
      const linkMailed = purpose === 'signIn' && error?.code === commonErrors.rate_limited.code;
      return linkMailed ? {...error, message: `${error.message} ${t('linkInstead')}`} : error;
    },
    async submitCode(proof) {
      const error = await given.submitCode(proof);
      if (!error) awaitedCodes.actions.dropped();
      return error;
    },
  };

  function startOver() {
    setTyped(readableEmail(awaited ?? ''));
    setDeclinedCode(link?.code);
    awaitedCodes.actions.dropped();
  }

  const {email, code} = link ?? {};
  const hasLink = email && code && code !== declinedCode;
  // Otherwise a link from someone else could move her account to their address.
  if (hasLink && (purpose === 'signIn' || email === awaited))
    return <LinkStep key={code} {...props} email={email} code={code} onBack={startOver} />;
  if (awaited) return <CodeStep {...props} email={awaited} onBack={startOver} />;
  const explanation = hasLink ? t('askedElsewhere') : given.explanation;
  return <EmailStep {...props} explanation={explanation} email={typed} />;
}

const styles = StyleSheet.create({
  code: {...typography.heading, letterSpacing: 10, textAlign: 'center'},
});
