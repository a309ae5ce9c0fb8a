import type {Job} from '../../../services/deps.ts';
import {say} from '../../../services/say.ts';
import {loadSubscriber, mailSubscriber, takesPushes} from '../../notifications/index.ts';

export function linkTo(searchId: string): string {
  return `/search?saved=${searchId}`;
}

/** An alert is for someone who is not looking, so a member whom no push reaches gets it by mail. */
export const mailAlert: Job<{id: string}> = {
  name: 'saved-searches.mail',
  async run(deps, {id}) {
    const {db, settings} = deps;
    const search = await db
      .selectFrom('savedSearches')
      .select(['userId', 'name'])
      .where('id', '=', id)
      .where('alertFrom', 'is not', null)
      .executeTakeFirst();
    const owner = search && (await loadSubscriber(db, search.userId));
    if (!search || !owner?.wants.matches || (await takesPushes(db, deps, owner.id))) return;

    const {language} = owner;
    await mailSubscriber(deps, owner, {
      subject: say('server/discovery:alertMail.news', language),
      paragraphs: [
        say('server/discovery:alertMail.named', language, {name: search.name}),
        settings.publicUrl + linkTo(id),
        say('server/discovery:alertMail.why', language),
      ],
    });
  },
};
