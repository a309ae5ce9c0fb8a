import {accountErrors} from '#contract/account/endpoints';
import {meChanged} from '#contract/account/me';
import {commonErrors} from '#contract/common/errors';
import type {Language} from '#contract/common/wording';
import type {Deps, Job} from '../../services/deps.ts';
import {Refusal} from '../../services/refusal.ts';
import {say} from '../../services/say.ts';
import {lockMailbox, ownerOf, roleOf} from '../users/index.ts';
import {emailChanged} from '../signals.ts';
import {proveAddress} from './codes.ts';
import {forgetCodesOf} from './codeStore.ts';

export const tellPreviousAddress: Job<{email: string; language: Language}> = {
  name: 'auth.tell-previous-address',
  run: ({mailer, settings}, {email, language}) =>
    mailer.send({
      to: email,
      subject: say('server/auth:changeEmail.subject', language),
      text: `${say('server/auth:changeEmail.text', language)} ${settings.publicUrl}/legal/contact\n`,
    }),
};

/** Safe to repeat. Only someone who has just proven the new address learns that it has an account. */
export async function changeEmail(
  deps: Deps,
  userId: string,
  proof: {email: string; code: string},
  ip: string,
): Promise<void> {
  const {email} = proof;
  if ((await ownerOf(deps.db, email)) === userId) return;
  await proveAddress(deps, 'changeEmail', proof, ip);

  await deps.db.transaction().execute(async tx => {
    await lockMailbox(tx, email);
    const account = await tx
      .selectFrom('users')
      .select(['email', 'language'])
      .where('id', '=', userId)
      .forUpdate()
      .executeTakeFirst();
    if (!account?.email) throw new Refusal(commonErrors.unauthorized);
    const {email: previous, language} = account;
    if (previous === email) return;
    if (await ownerOf(tx, email)) throw new Refusal(accountErrors.email_taken);

    await tx
      .updateTable('users')
      .set({email, role: roleOf(deps, email)})
      .where('id', '=', userId)
      .execute();
    await forgetCodesOf(tx, deps, previous);
    await deps.emit(tx, emailChanged, {userId, email, previous});
    await deps.queue.enqueue(tx, tellPreviousAddress, {email: previous, language});
    await deps.events.publish(tx, [userId], meChanged, {});
  });
}
