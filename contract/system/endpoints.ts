import * as z from 'zod';
import {endpoint} from '../common/endpoint.ts';
import {commonErrors} from '../common/errors.ts';

const ok = z.object({status: z.literal('ok')});

export const getHealth = endpoint({
  method: 'GET',
  path: '/health',
  summary: 'Readiness: the server has started and reaches its database',
  access: 'public',
  response: ok,
  errors: [commonErrors.service_unavailable],
});

export const getLiveness = endpoint({
  method: 'GET',
  path: '/health/live',
  summary: 'Liveness: the process answers',
  access: 'public',
  response: ok,
});

export const getOpenApi = endpoint({
  method: 'GET',
  path: '/openapi.json',
  summary: 'This document',
  access: 'public',
  produces: 'application/json',
});
