import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {commonErrors, type ErrorBody} from '#contract/common/errors';
import {languageOf} from '#contract/common/wording';
import {Refusal} from '../refusal.ts';
import {say} from '../say.ts';

// The network's and the disk's codes, then PostgreSQL's for a lost connection, a full disk, a shutdown and a lost race. A write
// that names a member while they are being deleted loses its race as a foreign key violation.
const PASSING_CODES =
  /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|ENOSPC|EDQUOT|08|25P03|53100|53300|57P0|40001|40P01|23503)/;
// node-postgres gives its own connection errors no code.
const PASSING_MESSAGES =
  /Connection terminated|not queryable|timeout exceeded when trying to connect/;

export function answerError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const {kind, details} = error instanceof Refusal ? error : refusalFor(error);
  if (kind.status >= 500) request.log.error({err: error}, 'request failed');

  const language = languageOf(request.headers['accept-language']);
  const fields = details.fields && Object.entries(details.fields);
  const body: ErrorBody = {
    code: kind.code,
    message: say(details.wording ?? kind, language),
    fields:
      fields && Object.fromEntries(fields.map(([name, wording]) => [name, say(wording, language)])),
    retryAt: details.retryAt?.toISOString(),
  };
  if (details.retryAt) reply.header('retry-after', details.retryAt.toUTCString());
  void reply.code(kind.status).type('application/json').send(body);
}

function refusalFor({statusCode = 500, code = '', message}: FastifyError): Refusal {
  if (statusCode === 404 || statusCode === 403) return new Refusal(commonErrors.not_found);
  if (statusCode === 413) return new Refusal(commonErrors.too_large);
  if (statusCode === 429) return new Refusal(commonErrors.rate_limited);
  if (statusCode < 500) {
    return new Refusal(commonErrors.invalid_input, {
      wording: {key: 'server/http:unreadable', values: {cause: message}},
    });
  }
  const passing = PASSING_CODES.test(String(code)) || PASSING_MESSAGES.test(message);
  return new Refusal(passing ? commonErrors.service_unavailable : commonErrors.internal);
}
