export {};

declare module '../../services/database/database.ts' {
  interface Tables {
    /** One row for a pair, ever. `memberA` has the lower id. */
    introductions: {
      memberA: string;
      memberB: string;
      day: string;
      /** When it was made for a newcomer. Each of the two has it on their own date of that moment. */
      welcomedAt: Date | null;
    };

    /** One row, which is also the lock for making introductions. */
    introductionProgress: {day: string; roundsPlanned: number};

    /** What is left to do in the current round. */
    introductionPools: {number: number; memberIds: string[]};
  }
}
