import type * as z from 'zod';
import type {Subject} from './subjects.ts';

/** Something that the server tells a member's open apps, as the frame `{type, data, changes}`. */
export interface ServerEvent<Data = unknown> {
  readonly type: string;
  readonly data: z.ZodType<Data>;
  /** What the app reloads on hearing it. */
  readonly changes?: readonly Subject[];
}

export function serverEvent<Data>(
  type: string,
  data: z.ZodType<Data>,
  changes?: readonly Subject[],
): ServerEvent<Data> {
  return {type, data, changes};
}

export interface EventFrame {
  type: string;
  data: unknown;
  changes?: readonly string[];
}
