import {randomUUID} from 'node:crypto';
import * as notices from '#contract/moderationNotices/endpoints';
import {noticesOf, takenDown} from '../support/moderation.ts';
import {sample, type Scenario} from '../support/scenario.ts';
import {about} from '../support/ties.ts';

export const scenario: Scenario = {
  samples: [
    sample(notices.listNotices),
    sample(notices.getSuspension),
    sample(notices.markNoticesRead, () => ({body: {ids: [randomUUID()]}})),
    sample(notices.getScamAlert, async stage => about(await stage.partner()), {
      openToOthers: 'The id names a member, and each caller learns only of their own warning.',
    }),
    sample(notices.appealNotice, async stage => {
      const partner = await takenDown(stage.moderator, await stage.partner());
      const [notice] = await noticesOf(partner);
      return {as: partner, params: {id: notice!.id}, body: {text: 'It was not an advert.'}};
    }),
  ],
};
