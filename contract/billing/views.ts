import * as z from 'zod';
import {instant} from '../common/schemas.ts';

export const entitlementView = z.object({
  tier: z.enum(['free', 'trial', 'premium']),
  expiresAt: instant.nullable(),
});
export type EntitlementView = z.infer<typeof entitlementView>;
