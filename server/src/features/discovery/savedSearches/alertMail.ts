import type {Job} from '../../../services/deps.ts';
import {pushSender} from '../../../services/firebase/index.ts';
import {say} from '../../../services/say.ts';
import {loadSettings} from '../../notifications/index.ts';

export function linkTo(searchId: string): string {
  return `/search?saved=${searchId}`;
}

/** An alert is for someone who is not looking, so a member whom no push reaches gets it by mail. */
export const mailAlert: Job<{id: string}> = {
  name: 'saved-searches.mail',
  async run(deps, {id}) {
    const {db, mailer, settings} = deps;
    const owner = await db
      .selectFrom('savedSearches')
      .innerJoin('users', 'users.id', 'savedSearches.userId')
      .leftJoin('deviceRegistrations', 'deviceRegistrations.userId', 'users.id')
      .select(['users.id', 'email', 'language', 'pushToken', 'savedSearches.name'])
      .where('savedSearches.id', '=', id)
      .where('alertFrom', 'is not', null)
      .where('status', '=', 'active')
      .$narrowType<{email: string}>()
      .executeTakeFirst();
    if (!owner || (owner.pushToken && deps.use(pushSender))) return;
    if (!(await loadSettings(db, owner.id)).matches) return;

    const {email, language, name} = owner;
    const paragraphs = [
      say('server/discovery:alertMail.named', language, {name}),
      settings.publicUrl + linkTo(id),
      say('server/discovery:alertMail.why', language),
    ];
    await mailer.send({
      to: email,
      subject: say('server/discovery:alertMail.news', language),
      text: paragraphs.join('\n\n'),
    });
  },
};
