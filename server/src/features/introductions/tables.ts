import type {IntroductionAnswer} from '#contract/introductions/endpoints';

declare module '../../services/database/database.ts' {
  interface Tables {
    /** One row for a pair, ever. `memberA` has the lower id. */
    introductions: {
      memberA: string;
      memberB: string;
      day: string;
      answerA: IntroductionAnswer | null;
      answerB: IntroductionAnswer | null;
    };

    /** One row, which is also the daily job's lock. */
    introductionProgress: {day: string; roundsPlanned: number};

    /** What is left to do in the current round. */
    introductionPools: {number: number; memberIds: string[]};
  }
}
