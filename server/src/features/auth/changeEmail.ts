import {accountErrors} from '#contract/account/endpoints';
import {meChanged} from '#contract/account/me';
import type {Language} from '#contract/common/wording';
import type {Deps, Job} from '../../services/deps.ts';
import {Refusal} from '../../services/refusal.ts';
import {say} from '../../services/say.ts';
import {lockMembers, roleOf} from '../users/index.ts';
import {emailChanged} from '../signals.ts';
import {proveAddress} from './codes.ts';
import {forgetCodeOf} from './codeStore.ts';

export const tellPreviousAddress: Job<{email: string; language: Language}> = {
  name: 'auth.tell-previous-address',
  run: ({mailer, settings}, {email, language}) =>
    mailer.send({
      to: email,
      subject: say('server/auth:changeEmail.subject', language),
      text: `${say('server/auth:changeEmail.text', language)} ${settings.publicUrl}/legal/contact\n`,
    }),
};

/** Only someone who has just proven the new address learns that it has an account. */
export async function changeEmail(
  deps: Deps,
  userId: string,
  proof: {email: string; code: string},
  ip: string,
): Promise<void> {
  const {email} = proof;
  const authSubject = await proveAddress(deps, 'changeEmail', proof, ip);

  await deps.db.transaction().execute(async tx => {
    await lockMembers(tx, userId);
    const accounts = await tx
      .selectFrom('users')
      .select(['id', 'email', 'language'])
      .where(row => row('id', '=', userId).or('email', '=', email))
      .$narrowType<{email: string}>()
      .execute();
    if (accounts.length > 1) throw new Refusal(accountErrors.email_taken);
    const {email: previous, language} = accounts.find(({id}) => id === userId)!;
    if (previous === email) return;

    await tx
      .updateTable('users')
      .set({email, authSubject, role: roleOf(deps, email)})
      .where('id', '=', userId)
      .execute();
    await forgetCodeOf(tx, previous);
    await deps.emit(tx, emailChanged, {userId, email, previous});
    await deps.queue.enqueue(tx, tellPreviousAddress, {email: previous, language});
    await deps.events.publish(tx, [userId], meChanged, {});
  });
}
