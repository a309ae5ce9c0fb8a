import {randomUUID} from 'node:crypto';
import {
  changeConversation,
  closeConversation,
  getDelivery,
  getThread,
  listConversations,
  listMessages,
  markRead,
  reopenConversation,
  sendMessage,
  tencentWebhook,
} from '#contract/chat/endpoints';
import {signedWebhookQuery, TencentStandIn} from '../stand-ins/tencent.ts';
import {say} from '../support/chat.ts';
import {sample, type Scenario, type Stage} from '../support/scenario.ts';

/** The partner writes first, so that the hero's daily limit is left alone. */
async function greeted({hero, partner}: Stage) {
  const other = await partner();
  const {conversationId: id} = await say(other, hero, 'Hello');
  return {other, params: {id}};
}

export const scenario: Scenario = {
  async setUp() {
    const tencent = new TencentStandIn();
    return {env: await tencent.start(), close: () => tencent.stop()};
  },

  samples: [
    sample(sendMessage, async stage => {
      const {other} = await greeted(stage);
      return {body: {recipientId: other.id, clientId: randomUUID(), text: 'Good morning'}};
    }),
    sample(listConversations),
    sample(getThread, async stage => ({params: {userId: (await greeted(stage)).other.id}}), {
      openToOthers: 'Each caller gets their own conversation with that member.',
    }),
    sample(listMessages, async stage => ({params: (await greeted(stage)).params})),
    sample(markRead, async stage => ({params: (await greeted(stage)).params, body: {seq: 1}})),
    sample(changeConversation, async stage => ({
      params: (await greeted(stage)).params,
      body: {muted: true},
    })),
    sample(closeConversation, async stage => ({params: (await greeted(stage)).params})),
    sample(reopenConversation, async stage => {
      const {params} = await greeted(stage);
      await stage.hero.call(closeConversation, {params});
      return {params};
    }),
    // A member's very first call also waits for Tencent to register them.
    sample(getDelivery, ({hero}) => hero.call(getDelivery).then(() => ({}))),
    sample(tencentWebhook, ({world}) => ({
      query: signedWebhookQuery('C2C.CallbackBeforeSendMsg', world.clock.now()),
    })),
  ],

  async live(stage) {
    const {hero, partner} = stage;
    const {other, params} = await greeted(stage);
    await hero.call(getDelivery);
    await hero.call(markRead, {params, body: {seq: 1}});
    await say(hero, other, 'Thank you for writing');
    await hero.call(closeConversation, {params});
    await say(hero, await partner(), 'Good morning');
  },

  keeps: {
    conversations: 'The partner keeps the conversation, until they leave too.',
    messages: 'The partner keeps the messages, from "Deleted member".',
  },
};
