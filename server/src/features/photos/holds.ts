import {sql} from 'kysely';
import {anyId} from '../../services/database/anyId.ts';
import type {Tx} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {eraseLater} from './files.ts';

/** Keeps these photos readable after their owner removes them or leaves, until released. */
export async function holdPhotos(tx: Tx, photoIds: string[], holderId: string): Promise<void> {
  await sql`
    insert into photo_holds (photo_id, holder_id)
    select id, ${holderId} from photos where id = ${anyId(photoIds)} for key share
    on conflict do nothing`.execute(tx);
}

export async function releasePhotos(tx: Tx, deps: Deps, holderId: string): Promise<void> {
  const released = await tx
    .deleteFrom('photoHolds')
    .where('holderId', '=', holderId)
    .returning('photoId as id')
    .execute();
  await eraseLater(tx, deps, released);
}
