import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {answerForTwo} from '#contract/questions/forTwo';
import {historyOf} from '../support/chat.ts';
import {startWorld} from '../support/world.ts';

test('two who offer the same question at once have answered each other', async () => {
  const world = await startWorld();
  const pair = [await world.approvedMember('Ola'), await world.approvedMember('Jan')];
  const [first] = await Promise.all(
    pair.map((member, place) =>
      member.call(answerForTwo, {
        body: {
          recipientId: pair[1 - place]!.id,
          clientId: randomUUID(),
          questionId: 'dream',
          text: 'Sailing',
        },
      }),
    ),
  );
  const lines = await historyOf(pair[0]!, first!.conversationId);
  expect(lines.map(({content}) => content.kind)).toEqual([
    'question',
    'question_answer',
    'question_answer',
  ]);
});
