export {};

declare module '../../services/database/database.ts' {
  interface Tables {
    /** A keyed hash of each recent first message. Moderators learn a count, never the words. */
    openers: {userId: string; textHash: string; sentAt: Date};
  }
}
