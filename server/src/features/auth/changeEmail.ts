import {accountErrors} from '#contract/account/endpoints';
import {meChanged} from '#contract/account/me';
import type {Language, Wording} from '#contract/common/wording';
import type {Deps, Job} from '../../services/deps.ts';
import {Refusal} from '../../services/refusal.ts';
import {lockMembers, roleOf} from '../accounts/index.ts';
import {emailChanged} from '../signals.ts';
import {forgetIdentity, proveAddress} from './codes.ts';

const SUBJECT: Wording = {
  en: 'Your e-mail address was changed',
  pl: 'Twój adres e-mail został zmieniony',
};
const TEXT: Wording = {
  en: 'Your account now signs in with another address. If this was not you, write to us at once:',
  pl: 'Do Twojego konta loguje się teraz innym adresem. Jeśli to nie Twoja zmiana, napisz do nas od razu:',
};

export const tellPreviousAddress: Job<{email: string; language: Language}> = {
  name: 'auth.tell-previous-address',
  run: ({mailer, settings}, {email, language}) =>
    mailer.send({
      to: email,
      subject: SUBJECT[language],
      text: `${TEXT[language]} ${settings.publicUrl}/legal/contact\n`,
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
  const authSubject = await proveAddress(deps, proof, ip);

  await deps.db.transaction().execute(async tx => {
    await lockMembers(tx, userId);
    const holder = await tx
      .selectFrom('users')
      .select('id')
      .where('email', '=', email)
      .executeTakeFirst();
    if (holder?.id === userId) return;
    if (holder) throw new Refusal(accountErrors.email_taken);

    const previous = await tx
      .selectFrom('users')
      .select(['email', 'language'])
      .where('id', '=', userId)
      .$narrowType<{email: string}>()
      .executeTakeFirstOrThrow();
    await tx
      .updateTable('users')
      .set({email, authSubject, role: roleOf(deps, email)})
      .where('id', '=', userId)
      .execute();
    await forgetIdentity(tx, previous.email);
    await deps.emit(tx, emailChanged, {userId, email, previous: previous.email});
    await deps.queue.enqueue(tx, tellPreviousAddress, previous);
    await deps.events.publish(tx, [userId], meChanged, {});
  });
}
