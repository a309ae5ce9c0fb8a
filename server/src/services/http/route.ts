import type {FastifyReply, FastifyRequest} from 'fastify';
import type * as z from 'zod';
import type {Endpoint, InputPart} from '#contract/common/endpoint';
import type {Language} from '#contract/common/wording';
import type {Deps} from '../deps.ts';

export interface Caller {
  userId: string;
  sessionId: string;
  role: 'member' | 'moderator';
  tokenExpiresAt: Date;
}

export type Call<E extends Endpoint> = {[Part in keyof E & InputPart]: z.output<E[Part]>} & {
  deps: Deps;
  caller: E['access'] extends 'public' ? null : Caller;
  language: Language;
  request: FastifyRequest;
  reply: FastifyReply;
};

type Answer<E extends Endpoint> = E extends {response: z.ZodType}
  ? z.input<E['response']>
  : E extends {produces: string}
    ? Buffer | string | NodeJS.ReadableStream
    : unknown;

export interface Route {
  endpoint: Endpoint;
  handler(call: Call<Endpoint>): unknown;
}

export function handle<E extends Endpoint>(
  endpoint: E,
  handler: (call: Call<E>) => Promise<Answer<E>> | Answer<E>,
): Route {
  return {endpoint, handler: handler as Route['handler']};
}
