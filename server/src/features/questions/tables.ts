import type {Generated} from 'kysely';
import type {Message} from '#contract/chat/views';
import type {OpenQuestion} from '#contract/questions/openQuestions';
import type {OwnAnswer} from '#contract/questions/views';

declare module '../../services/database/database.ts' {
  interface Tables {
    questionAnswers: OwnAnswer & {userId: string};

    answersForTwo: {
      ownerId: string;
      partnerId: string;
      questionId: OpenQuestion;
      /** The owner answered first. */
      offered: boolean;
      /** Only until the partner answers, when both move into the conversation. */
      sealedText: string | null;
      warning: Message['warning'];
      folded: Generated<boolean>;
    };
  }
}
