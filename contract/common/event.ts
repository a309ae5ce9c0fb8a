import type * as z from 'zod';

/** Something that the server tells a member's open apps, as the frame `{type, data}`. */
export interface ServerEvent<Data = unknown> {
  readonly type: string;
  readonly data: z.ZodType<Data>;
}

export function serverEvent<Data>(type: string, data: z.ZodType<Data>): ServerEvent<Data> {
  return {type, data};
}

export interface EventFrame {
  type: string;
  data: unknown;
}
