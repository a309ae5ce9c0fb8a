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
  const listed = sql<boolean>`id = ${anyId(photoIds)}`;
  const {numUpdatedRows} = await tx
    .updateTable('photos')
    .set({position: sql`array_position(${photoIds}::uuid[], id) - 1`})
    .where('userId', '=', userId)
    .where(listed)
    .executeTakeFirst();
  if (Number(numUpdatedRows) !== photoIds.length) {
    throw invalidField('photoIds', {
      en: 'One of these photos is no longer available. Remove it and add it again.',
      pl: 'Jedno ze zdjęć nie jest już dostępne. Usuń je i dodaj ponownie.',
    });
  }

  const removed = await tx
    .deleteFrom('photos')
    .where('userId', '=', userId)
    .where('position', 'is not', null)
    .where(({not}) => not(listed))
    .returning('id')
    .execute();
  await eraseLater(tx, deps, removed);
}
