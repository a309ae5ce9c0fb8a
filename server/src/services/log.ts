import {pino, type DestinationStream, type Logger} from 'pino';
import type {FastifyRequest} from 'fastify';

export type Log = Logger;

export function createLog(level: string, destination?: DestinationStream): Log {
  return pino(
    {
      level,
      serializers: {
        err: describeError,
        // The route's pattern, never its URL: that can hold tokens and what a member typed.
        req: (request: FastifyRequest) => ({
          method: request.method,
          route: request.routeOptions.url,
        }),
      },
    },
    destination,
  );
}

/** Databases and mail servers quote the offending data in errors, so quotes and addresses go. */
export function describeError(error: unknown): {
  type: string;
  message: string;
  code?: string;
  stack: string;
} {
  const {
    name,
    message,
    stack = '',
    code,
  } = (error instanceof Error ? error : new Error()) as NodeJS.ErrnoException;
  return {
    type: name,
    code,
    message: message.replace(/\S+@\S+/g, '[address]').replace(/: ".*"|\(.*\)=\(.*\)/gs, ' [data]'),
    stack: stack
      .split('\n')
      .filter(line => line.startsWith('    at '))
      .join('\n'),
  };
}
