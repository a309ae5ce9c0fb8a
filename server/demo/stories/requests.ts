import {randomUUID} from 'node:crypto';
import {changeConversation, sendMessage} from '#contract/chat/endpoints';
import {passMember} from '#contract/likes/endpoints';
import {changeRequestSettings} from '#contract/requests/endpoints';
import type {Character, Story} from '../cast.ts';

export const story: Story = async cast => {
  const {ola, jan} = cast;
  async function write(hours: number, from: Character, to: Character, text: string) {
    const body = {recipientId: to.id, clientId: randomUUID(), text};
    const {conversationId} = await cast.hoursAgo(hours, () => from.call(sendMessage, {body}));
    return {id: conversationId};
  }

  await ola.call(changeRequestSettings, {body: {hiddenWords: ['princess']}});
  await write(5, cast.extra('man'), ola, 'Nice photos. Send nudes?');
  await write(2, cast.extra('man'), ola, 'You chose kindness too. Who taught you it?');

  const declined = cast.extra('man');
  await write(60, declined, ola, 'Hey. Free tonight?');
  await ola.call(passMember, {params: {userId: declined.id}});

  const talkative = cast.extra('man');
  await write(90, talkative, ola, 'Do you follow ski jumping?');
  await write(89, ola, talkative, 'Only when my father has the remote.');
  const params = await write(40, talkative, ola, 'Then I will send you every result this winter!');
  await ola.call(changeConversation, {params, body: {muted: true}});

  // She takes no more requests since, so anyone else who opens her profile is told so.
  const silent = cast.extra('woman');
  await write(80, jan, silent, 'Dzień dobry! Co teraz czytasz?');
  await write(56, jan, silent, 'Ja wróciłem do Lema.');
  await write(30, jan, silent, 'Dobrego tygodnia!');
  await silent.call(changeRequestSettings, {body: {firstContact: 'matches_only'}});
};
