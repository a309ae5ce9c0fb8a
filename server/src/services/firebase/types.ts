import type {PushData} from '#contract/notifications/push';

export interface Push {
  token: string;
  body: string;
  data: PushData;
  /** On the phone, a push replaces an earlier one with the same topic. At most 64 bytes. */
  topic: string;
  expiresAt: Date;
}

export type PushOutcome = {status: 'sent' | 'dead_token'} | {status: 'refused'; code: string};

/** Throws when trying again later may help. */
export type PushSender = (push: Push, now: Date) => Promise<PushOutcome>;
