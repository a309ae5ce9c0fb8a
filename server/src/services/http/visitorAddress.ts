import rateLimit from '@fastify/rate-limit';
import type {FastifyRequest} from 'fastify';

/** What limits by IP address count. One IPv6 connection has a whole /64 of addresses to choose from. */
export function visitorAddress(request: FastifyRequest): string {
  return rateLimit.normalizeIP(request.ip, 64);
}
