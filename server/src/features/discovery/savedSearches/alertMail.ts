import type {Wording} from '#contract/common/wording';
import type {Job} from '../../../services/deps.ts';
import {pushSender} from '../../../services/firebase/index.ts';
import {loadSettings} from '../../notifications/index.ts';

export const NEWS: Wording = {
  en: 'Someone new matches your saved search.',
  pl: 'Dołączyła nowa osoba, która pasuje do Twojego zapisanego wyszukiwania.',
};

const WHY: Wording = {
  en: 'You asked to be told. To stop these messages, switch the alert off in your saved searches.',
  pl: 'Piszemy na Twoją prośbę. Aby nie dostawać takich wiadomości, wyłącz powiadomienie w zapisanych wyszukiwaniach.',
};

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
      .select(['users.id', 'email', 'language', 'pushToken'])
      .where('savedSearches.id', '=', id)
      .where('alertFrom', 'is not', null)
      .where('status', '=', 'active')
      .$narrowType<{email: string}>()
      .executeTakeFirst();
    if (!owner || (owner.pushToken && deps.use(pushSender))) return;
    if (!(await loadSettings(db, owner.id)).matches) return;

    const {email, language} = owner;
    const paragraphs = [NEWS[language], settings.publicUrl + linkTo(id), WHY[language]];
    await mailer.send({to: email, subject: NEWS[language], text: paragraphs.join('\n\n')});
  },
};
