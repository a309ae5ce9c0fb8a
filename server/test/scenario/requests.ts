import {
  acceptConversation,
  changeRequestSettings,
  getRequestSettings,
} from '#contract/requests/endpoints';
import {say} from '../support/chat.ts';
import {sample, type Scenario} from '../support/scenario.ts';

const settings = {body: {firstContact: 'anyone' as const, hiddenWords: ['princess']}};

export const scenario: Scenario = {
  samples: [
    sample(acceptConversation, async ({hero, partner}) => {
      const {conversationId: id} = await say(await partner(), hero, 'Hello');
      return {params: {id}, body: {}};
    }),
    sample(getRequestSettings),
    sample(changeRequestSettings, () => settings),
  ],

  async live({hero}) {
    await hero.call(changeRequestSettings, settings);
  },
};
