export {};

declare module '../../services/database/database.ts' {
  interface Tables {
    favourites: {ownerId: string; targetId: string; createdAt: Date};
  }
}
