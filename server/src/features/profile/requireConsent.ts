import {CONSENTED_CHOICES} from '#contract/discovery/choices';
import type {Tx} from '../../services/database/database.ts';
import {invalidField} from '../../services/refusal.ts';

/**
 * Refuses to keep choices that tell of faith or of the gender sought while consent is withdrawn.
 * The caller holds the member's lock, so a withdrawal either comes first or erases them.
 */
export async function requireConsentFor(
  tx: Tx,
  userId: string,
  choices: Record<string, unknown>,
): Promise<void> {
  if (CONSENTED_CHOICES.flatMap(field => choices[field] ?? []).length > 0)
    await requireConsent(tx, userId);
}

/** The caller holds the member's lock. */
export async function requireConsent(tx: Tx, userId: string): Promise<void> {
  await tx
    .selectFrom('profiles')
    .select('userId')
    .where('userId', '=', userId)
    .where('consentedAt', 'is not', null)
    .executeTakeFirstOrThrow(() => invalidField('consent', 'profile:consentNeeded'));
}
