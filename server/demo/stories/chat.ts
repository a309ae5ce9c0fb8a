import {randomUUID} from 'node:crypto';
import {closeConversation, markRead, sendMessage} from '#contract/chat/endpoints';
import {answerForTwo} from '#contract/questions/forTwo';
import type {Cast, Character, Story} from '../cast.ts';

type Line = [hoursAgo: number, from: Character, text: string];

/** Plays the lines out. Each is read as soon as it is answered. */
async function talk({hoursAgo}: Cast, pair: [Character, Character], lines: Line[]) {
  let params = {id: ''};
  let seq = 0;
  for (const [hours, from, text] of lines) {
    const recipientId = (from === pair[0] ? pair[1] : pair[0]).id;
    await hoursAgo(hours, async () => {
      if (seq > 0) await from.call(markRead, {params, body: {seq}});
      const sent = await from.call(sendMessage, {
        body: {recipientId, clientId: randomUUID(), text},
      });
      params = {id: sent.conversationId};
      seq = sent.seq;
    });
  }
  return params;
}

export const story: Story = async cast => {
  const {ola, jan, ewa} = cast;

  const reader = cast.extra('man');
  await talk(
    cast,
    [ola, reader],
    [
      [27, reader, 'You chose honesty too. What does it look like on an ordinary Tuesday?'],
      [26.5, ola, 'Saying that I am tired, instead of saying that I am fine.'],
      [26.48, ola, 'And admitting who finished the cheesecake.'],
      [25, reader, 'The second one takes real courage.'],
      [
        0.7,
        reader,
        'I walked past a bakery today and thought of that. Do you bake, or only confess?',
      ],
    ],
  );

  const hasty = cast.extra('man');
  const declined = await talk(
    cast,
    [ola, hasty],
    [[70, hasty, 'Hello! I am moving to Lisbon in spring. Would you ever leave Kraków?']],
  );
  await cast.hoursAgo(68, async () => {
    await ola.call(markRead, {params: declined, body: {seq: 1}});
    await ola.call(closeConversation, {params: declined});
  });

  const walker = cast.extra('woman');
  await talk(
    cast,
    [jan, walker],
    [
      [50, jan, 'Dzień dobry! Która góra jest Twoją ulubioną?'],
      [48, walker, 'Babia, o wschodzie słońca. Trzy razy trafiłam na mgłę i dalej ją lubię.'],
      [47.5, jan, 'To brzmi jak dobra definicja wierności.'],
    ],
  );

  await cast.hoursAgo(20, () =>
    walker.call(answerForTwo, {
      body: {
        recipientId: jan.id,
        clientId: randomUUID(),
        questionId: 'makingUp',
        text: 'U nas nikt nie mówił „przepraszam”, tylko stawiał herbatę. Uczę się robić jedno i drugie.',
      },
    }),
  );

  const admirer = cast.extra('man');
  await talk(
    cast,
    [ewa, admirer],
    [[3, admirer, 'Your profile made me smile. What are you looking forward to this year?']],
  );
};
