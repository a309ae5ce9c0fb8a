import type {ReactNode} from 'react';
import {confirmEmailChange, requestEmailChange} from '#contract/account/endpoints';
import {useToast} from '../../components';
import {useMutation, useNavigate, useTexts} from '../../hooks';
import {call} from '../../services/http';
import {AddressProof, useMe, type MailedLink} from '../auth';

export function ChangeEmail({link}: {link?: MailedLink}): ReactNode {
  const t = useTexts('account');
  const toast = useToast();
  const {back} = useNavigate();
  const me = useMe();
  const confirmation = useMutation(confirmEmailChange);

  async function submitCode(body: {email: string; code: string}) {
    const {error} = await confirmation.run({body});
    if (error) return error;
    toast(t('emailChanged'));
    back();
  }

  return (
    <AddressProof
      purpose="changeEmail"
      link={link}
      title={t('changeEmail')}
      heading={t('askNewEmail')}
      explanation={t('whyNewEmail', {email: me.email})}
      sendCode={async email => (await call(requestEmailChange, {body: {email}})).error}
      submitCode={submitCode}
    />
  );
}
