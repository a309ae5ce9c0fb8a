import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import {heightRangeOf} from '#contract/catalogue/heights';
import {birthDateRule} from '#contract/profile/rules';
import {captionsOf, contentOf, withChanges, type Content} from '#contract/profile/content';
import type {Tx} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {invalidField, refuseField} from '../../services/refusal.ts';
import {requireTown} from '../towns/index.ts';

function columnsOf(content: Content) {
  return {
    ...contentOf(content),
    prompts: JSON.stringify(content.prompts),
    captions: JSON.stringify(content.captions ?? []),
    heightRange: heightRangeOf(content.heightCm),
  };
}

/** The content after these changes, for a profile that then has these photos. */
export function editedContent(
  content: Content,
  changes: Partial<Content>,
  photoIds: string[],
): Content {
  if (changes.captions?.some(({photoId}) => !photoIds.includes(photoId))) {
    throw invalidField('captions', 'profile:captionWithoutPhoto');
  }
  const edited = withChanges(content, changes);
  return {...edited, captions: captionsOf(edited, photoIds)};
}

/** Stores the content as a revision that awaits review, and returns its id. */
export async function addRevision(
  tx: Tx,
  deps: Deps,
  userId: string,
  content: Content,
): Promise<string> {
  const now = deps.clock.now();
  refuseField('birthDate', birthDateRule(now)(content.birthDate));
  const town = requireTown(content.cityId);

  const place = {city: town.name, lat: town.lat, lng: town.lng};
  const id = randomUUID();
  await tx
    .insertInto('profileRevisions')
    .values({
      ...columnsOf(content),
      ...place,
      id,
      userId,
      reviewStatus: 'pending_review',
      createdAt: now,
      formerBirthDate: sql`(
        select coalesce(nullif(birth_date, ${content.birthDate}), former_birth_date)
        from profiles join profile_revisions on id = latest_revision_id
        where profiles.user_id = ${userId})`,
    })
    .execute();
  return id;
}

/** Only for what needs no review: anything else must go through `addRevision`. */
export async function amendRevision(tx: Tx, id: string, content: Content): Promise<void> {
  await tx.updateTable('profileRevisions').set(columnsOf(content)).where('id', '=', id).execute();
}

/** A member keeps two revisions at most: the latest and the approved. */
export async function dropSupersededRevisions(tx: Tx, userId: string): Promise<void> {
  const superseded = sql`
    delete from profile_revisions revision using profiles
    where revision.user_id = ${userId} and profiles.user_id = ${userId}
      and revision.id <> latest_revision_id and revision.id is distinct from approved_revision_id
  `;
  await superseded.execute(tx);
}
