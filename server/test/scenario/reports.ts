import {randomUUID} from 'node:crypto';
import {reportMember, reportWithoutAccount} from '#contract/reports/endpoints';
import {listEarlierMessages} from '#contract/reports/evidence';
import {say} from '../support/chat.ts';
import {sample, type Scenario} from '../support/scenario.ts';

export const scenario: Scenario = {
  samples: [
    sample(
      reportMember,
      async stage => {
        const [reporter, reported] = [await stage.partner(), await stage.partner()];
        const {conversationId} = await say(reported, reporter, 'Hello');
        const body = {userId: reported.id, conversationId, clientId: randomUUID(), text: 'Rude.'};
        return {as: reporter, body: {...body, reason: 'offensive' as const}};
      },
      {ownIdInBody: true},
    ),
    sample(listEarlierMessages, async stage => {
      const [reporter, reported] = [await stage.partner(), await stage.partner()];
      const {conversationId} = await say(reported, reporter, 'Hello');
      const body = {userId: reported.id, conversationId, reason: 'offensive' as const};
      return {params: await reporter.call(reportMember, {body}), query: {before: 1}};
    }),
    sample(reportWithoutAccount, () => ({
      body: {
        reason: 'fake' as const,
        location: 'Jan from Kraków',
        explanation: 'He uses my photos.',
        name: 'Adam Nowak',
        email: `${randomUUID()}@example.test`,
        goodFaith: true as const,
      },
    })),
  ],
};
