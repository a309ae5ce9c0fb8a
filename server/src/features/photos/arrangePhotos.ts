import {sql} from 'kysely';
import {anyId} from '../../services/database/anyId.ts';
import type {Tx} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {invalidField} from '../../services/refusal.ts';
import {eraseLater} from './files.ts';

/** Makes these uploads the member's photos, in this order, and erases the ones that they replace. */
export async function arrangePhotos(
  tx: Tx,
  deps: Deps,
  userId: string,
  photoIds: string[],
): Promise<void> {
  const {rows} = await sql<{id: string; kept: boolean}>`
    with placed as (
      update photos set position = array_position(${photoIds}::uuid[], id) - 1
      where user_id = ${userId} and id = ${anyId(photoIds)} returning id
    ), removed as (
      delete from photos
      where user_id = ${userId} and position is not null and not id = ${anyId(photoIds)} returning id)
    select id, true as kept from placed union all select id, false from removed`.execute(tx);
  const removed = rows.filter(photo => !photo.kept);
  if (rows.length - removed.length !== photoIds.length) {
    throw invalidField('photoIds', 'server/photos:arrangePhotos.oneThesePhotos');
  }
  await eraseLater(tx, deps, removed);
}
