import * as z from 'zod';

/** What a push carries besides its sentence. */
export const pushData = z.object({
  /** A push can outlast its session on the phone, so the app checks whose it is. */
  userId: z.string(),
  /** The path of the screen that it opens. */
  link: z.string().startsWith('/'),
});
export type PushData = z.infer<typeof pushData>;
