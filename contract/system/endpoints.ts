import * as z from 'zod';
import {endpoint} from '../common/endpoint.ts';
import {commonErrors} from '../common/errors.ts';

const ok = z.object({status: z.literal('ok')});

export const getHealth = endpoint({
  method: 'GET',
  path: '/health',
  summary: 'Readiness: the server has started and reaches its database',
  access: 'public',
  about: [],
  response: ok,
  errors: [commonErrors.service_unavailable],
});

export const getLiveness = endpoint({
  method: 'GET',
  path: '/health/live',
  summary: 'Liveness: the process answers',
  access: 'public',
  about: [],
  response: ok,
});

export const getOpenApi = endpoint({
  method: 'GET',
  path: '/openapi.json',
  summary: 'This document',
  access: 'public',
  about: [],
  produces: 'application/json',
});

export const findReceipt = endpoint({
  method: 'POST',
  path: '/receipts/lookup',
  summary:
    'Whether the write with this Idempotency-Key took effect in the last week. Repeats nothing',
  access: 'public',
  about: [],
  body: z.object({key: z.uuidv4()}),
  response: z.object({outcome: z.enum(['done', 'running', 'none'])}),
});
