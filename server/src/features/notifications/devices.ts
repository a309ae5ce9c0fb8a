import {sql} from 'kysely';
import type {DeviceRegistration} from '#contract/notifications/endpoints';
import type {Deps} from '../../services/deps.ts';
import type {Caller} from '../../services/http/route.ts';

/** A token belongs to whoever registered it last, and replaces that phone's earlier one. */
export async function saveDevice(
  {db, clock}: Deps,
  {userId, sessionId}: Caller,
  {installationId, platform, pushToken}: DeviceRegistration,
): Promise<void> {
  // The lock makes this wait for a sign-out in progress, and then find no session to register.
  await sql`
    with session as (select id from sessions where id = ${sessionId} for key share),
    replaced as (
      delete from device_registrations
      where user_id = ${userId} and push_token <> ${pushToken} and exists (select from session)
        and (session_id = ${sessionId} or installation_id = ${installationId})
    )
    insert into device_registrations
      (push_token, session_id, user_id, installation_id, platform, registered_at)
    select ${pushToken}, id, ${userId}, ${installationId}, ${platform}, ${clock.now()} from session
    on conflict (push_token) do update set
      session_id = excluded.session_id, user_id = excluded.user_id, platform = excluded.platform,
      installation_id = excluded.installation_id, registered_at = excluded.registered_at
  `.execute(db);
}
