import type * as z from 'zod';
import type {MessageContent} from '#contract/chat/content';
import type {Message} from '#contract/chat/views';
import {
  answeredForTwo,
  forTwoErrors,
  type answerForTwo,
  type QuestionForTwo,
} from '#contract/questions/forTwo';
import type {OpenQuestion} from '#contract/questions/openQuestions';
import type {Db, Tx} from '../../services/database/database.ts';
import {eitherWay} from '../../services/database/eitherWay.ts';
import type {Deps} from '../../services/deps.ts';
import {Refusal} from '../../services/refusal.ts';
import {say} from '../../services/say.ts';
import {sendWords} from '../chat/index.ts';
import {lockMembers} from '../users/index.ts';

const answersOfPair = (db: Db, one: string, other: string) =>
  db
    .selectFrom('answersForTwo')
    .selectAll()
    .where(eitherWay(['ownerId', 'partnerId'], one, other));

/** Its `text` is for a recipient whose app cannot draw the question. It holds nobody's answer. */
async function offerOf(
  tx: Tx,
  questionId: OpenQuestion,
  recipientId: string,
): Promise<MessageContent> {
  const recipient = await tx
    .selectFrom('users')
    .select('language')
    .where('id', '=', recipientId)
    .executeTakeFirst();
  const language = recipient?.language ?? 'en';
  const question = say(`questionsForTwo:question.${questionId}`, language);
  return {kind: 'question', questionId, text: say('questionsForTwo:inWords', language, {question})};
}

/**
 * The first answer is kept outside the conversation until the second comes, so nothing that
 * reads or relays messages can give it away. Both pass every check that a message does.
 */
export function giveAnswerForTwo(
  deps: Deps,
  senderId: string,
  {questionId, text, ...envelope}: z.infer<typeof answerForTwo.body>,
): Promise<Message> {
  const {recipientId} = envelope;
  return deps.db.transaction().execute(async tx => {
    // Two who offer the same question at once have answered each other.
    await lockMembers(tx, senderId, recipientId);
    const given = await answersOfPair(tx, senderId, recipientId)
      .where('questionId', '=', questionId)
      .execute();
    const own = given.find(({ownerId}) => ownerId === senderId);
    const theirs = given.find(({ownerId}) => ownerId === recipientId);
    // A retry must be the same kind of line as its first try, whatever has been answered since.
    const offered = own?.offered ?? !theirs;
    const answerOf = (words: string): MessageContent => ({
      kind: 'question_answer',
      questionId,
      text: words,
    });

    const {message, warning, folded, repeated} = await sendWords(tx, deps, {
      ...envelope,
      senderId,
      content: offered ? await offerOf(tx, questionId, recipientId) : answerOf(text),
      words: text,
      isSealed: offered,
      unseals: theirs?.sealedText
        ? {content: answerOf(theirs.sealedText), warning: theirs.warning, folded: theirs.folded}
        : undefined,
    });
    if (repeated) return message;
    if (own) throw new Refusal(forTwoErrors.already_answered);

    const seal = offered ? {sealedText: text, warning, folded} : {};
    await tx
      .insertInto('answersForTwo')
      .values({ownerId: senderId, partnerId: recipientId, questionId, offered, ...seal})
      .execute();
    if (theirs) {
      await tx
        .updateTable('answersForTwo')
        .set({sealedText: null, warning: null, folded: false})
        .where(({and}) => and({ownerId: recipientId, partnerId: senderId, questionId}))
        .execute();
    }
    await deps.events.publish(tx, [recipientId], answeredForTwo, {});
    return message;
  });
}

export async function loadQuestionsForTwo(
  db: Db,
  viewerId: string,
  partnerId: string,
): Promise<QuestionForTwo[]> {
  const offers = await answersOfPair(db, viewerId, partnerId)
    .where('offered', '=', true)
    .orderBy('questionId')
    .execute();
  return offers.map(({questionId, ownerId, sealedText}) => {
    if (sealedText === null) return {questionId, waitsFor: 'nobody', sealedText};
    return ownerId === viewerId
      ? {questionId, waitsFor: 'partner', sealedText}
      : {questionId, waitsFor: 'you', sealedText: null};
  });
}

/** For evidence alone: neither of the two may see the other's. */
export function sealedAnswersBetween(
  db: Db,
  one: string,
  other: string,
): Promise<{questionId: OpenQuestion; sealedText: string | null}[]> {
  return answersOfPair(db, one, other).where('sealedText', 'is not', null).execute();
}

/** The member's answers that are not among their messages yet. */
export function sealedAnswersOf(db: Db, userId: string): Promise<object[]> {
  return db
    .selectFrom('answersForTwo')
    .select(['partnerId', 'questionId', 'sealedText as text'])
    .where('ownerId', '=', userId)
    .where('sealedText', 'is not', null)
    .execute();
}
