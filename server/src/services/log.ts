import {pino, type DestinationStream, type Logger} from 'pino';
import {LogController, type FastifyReply, type FastifyRequest} from 'fastify';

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

/** Fastify would also write a line when a request arrives. */
export class OneLinePerRequest extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(err: Error | null, req: FastifyRequest, res: FastifyReply): void {
    const facts = {req, res, responseTime: res.elapsedTime};
    if (err) req.log.error({...facts, err}, 'request errored');
    else req.log.info(facts, 'request completed');
  }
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
