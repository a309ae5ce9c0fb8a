import {sql} from 'kysely';
import {later} from '../../services/clock.ts';
import {on, type Job} from '../../services/deps.ts';
import type {Feature} from '../../services/feature.ts';
import {memberDeleting} from '../signals.ts';
import {tellPreviousAddress} from './changeEmail.ts';
import {forgetCodesOf, linkCutOff} from './codeStore.ts';
import {signedInDevices} from './devices.ts';
import {serveLinkPage} from './linkPage.ts';
import {mailCode} from './mailCode.ts';
import {endAllSessions, SESSION_IDLE_MS} from './sessions.ts';

export const forgetExpiredSignIns: Job = {
  name: 'auth.forget-expired',
  cron: '17 * * * *',
  async run(deps) {
    const {db, clock} = deps;
    await db.deleteFrom('authCodes').where('sentAt', '<=', linkCutOff(deps)).execute();
    await db
      .deleteFrom('sessions')
      .where('refreshedAt', '<=', later(clock.now(), -SESSION_IDLE_MS))
      .execute();
  },
};

export const feature: Feature = {
  jobs: [mailCode, tellPreviousAddress, forgetExpiredSignIns],
  reactions: [
    on(memberDeleting, async (tx, deps, {userId, email}) => {
      await endAllSessions(tx, deps, userId, 'deleted');
      await forgetCodesOf(tx, deps, email);
      await sql`delete from pgboss.job where name = ${mailCode.name} and data ->> 'email' = ${email}`.execute(
        tx,
      );
    }),
  ],
  start: async (_, http) => serveLinkPage(http),
  exportData: async (deps, userId) => ({signedInDevices: await signedInDevices(deps, {userId})}),
};
