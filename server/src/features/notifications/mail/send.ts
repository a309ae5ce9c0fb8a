import type {Language} from '#contract/common/wording';
import type {NotificationSettings} from '#contract/notifications/endpoints';
import type {Db} from '../../../services/database/database.ts';
import type {Deps} from '../../../services/deps.ts';
import {say} from '../../../services/say.ts';
import {loadSettings} from '../settings.ts';
import {unsubscribeUrl} from './unsubscribe.ts';

export interface Subscriber {
  id: string;
  email: string;
  language: Language;
  wants: NotificationSettings;
}

/** Null for a member who has switched mail off, is suspended or has left. */
export async function loadSubscriber(db: Db, userId: string): Promise<Subscriber | null> {
  const user = await db
    .selectFrom('users')
    .select(['id', 'email', 'language'])
    .where('id', '=', userId)
    .where('status', '=', 'active')
    .$narrowType<{email: string}>()
    .executeTakeFirst();
  const wants = await loadSettings(db, userId);
  return user && wants.email ? {...user, wants} : null;
}

interface Letter {
  /** The same for each try, so that a mailbox can drop a repeat. */
  key?: string;
  subject: string;
  paragraphs: string[];
}

/** For all mail that a member may refuse. It offers the way out in its text and by RFC 8058. */
export function mailSubscriber(
  deps: Deps,
  {id, email, language}: Subscriber,
  {key, subject, paragraphs}: Letter,
): Promise<void> {
  const {mailer, signer, settings} = deps;
  const unsubscribe = unsubscribeUrl(deps, id, language);
  const footer = say('server/notifications:footer', language, {
    settings: `${settings.publicUrl}/settings`,
    unsubscribe,
  });
  const host = new URL(settings.publicUrl).hostname;
  return mailer.send({
    to: email,
    subject,
    text: [...paragraphs, footer].join('\n\n'),
    messageId: key && `<${signer.sign('mail-id', `${id} ${key}`)}@${host}>`,
    headers: {
      'List-Unsubscribe': `<${unsubscribe}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      'Auto-Submitted': 'auto-generated',
    },
  });
}
