import {sql} from 'kysely';
import {getMe} from '#contract/account/me';
import {PHOTO_SIZES} from '#contract/photos/views';
import {photoKey} from '../../src/features/photos/index.ts';
import {servedList} from '../ranking/lists.ts';
import {approvedProfiles, plainList, plainViewer} from '../ranking/plainSql.ts';
import {compare, forEach, hide, type Invariant, type Scene} from './invariant.ts';

async function column({db}: Scene, query: ReturnType<typeof sql>): Promise<unknown[]> {
  return (await query.execute(db)).rows.map(row => Object.values(row)[0]);
}

const statement = (text: string) => (scene: Scene) => sql.raw(text).execute(scene.db);
const loseOne = (table: string, where = 'true') =>
  statement(`delete from ${table} where ctid = (select max(ctid) from ${table} where ${where})`);

const messages: Invariant = {
  name: 'Each acknowledged message is stored once, in order, with no gap',
  check: async scene => [
    ...(await forEach(scene.regulars, ({id, name, neighbours, sent}) =>
      forEach(neighbours, async partner => {
        const stored = sql`select text from messages join conversation_sides side on side.id = conversation_id
          where user_id = ${id} and partner_id = ${partner.id} and sender_id = ${id} and kind = 'text'
          order by seq`;
        const subject = `${name} to ${partner.name}`;
        return compare(subject, await column(scene, stored), sent.get(partner.id) ?? []);
      }),
    )),
    ...(await column(
      scene,
      sql`select 'A gap in conversation ' || id from conversations
        where last_seq <> (select count(*) from messages where conversation_id = conversations.id)`,
    )),
  ],
  sabotages: {
    'a lost message': loseOne('messages', `kind = 'text'`),
    'a doubled message': statement(`
      with copy as (
        insert into messages (conversation_id, seq, id, sender_id, client_id, kind, text, sent_at)
        select conversation_id, -seq, id, sender_id, gen_random_uuid(), kind, text, sent_at
        from messages where kind = 'text' limit 1 returning conversation_id)
      update conversations set last_seq = last_seq + 1 from copy where id = conversation_id`),
    'a gap': statement('update conversations set last_seq = last_seq + 1'),
  },
};

const ledger: Invariant = {
  name: 'Each purchase, refund and spend is in the ledger once',
  check: scene =>
    forEach(scene.regulars, async ({id, name, ledger}) => {
      const stored = sql`select reason || ' ' || delta from coin_ledger where user_id = ${id}`;
      const expected = ledger.map(({reason, delta}) => `${reason} ${delta}`);
      return compare(name, (await column(scene, stored)).sort(), expected.sort());
    }),
  sabotages: {
    'a lost purchase': loseOne('coin_ledger', 'delta > 0'),
    'a doubled entry': statement(`insert into coin_ledger (user_id, delta, reason, created_at)
      select user_id, delta, reason, created_at from coin_ledger limit 1`),
  },
};

const balances: Invariant = {
  name: 'Both servers show each balance as its ledger, and each subscription',
  check: scene =>
    forEach(scene.regulars, async ({id, name, via, isSubscribed}) => {
      const sum = sql`select greatest(0, sum(delta))::integer from coin_ledger where user_id = ${id}`;
      const expected = [...(await column(scene, sum)), isSubscribed];
      return forEach(scene.site.origins, async origin => {
        const {coins, entitlement} = await via(origin).call(getMe);
        return compare(name, [coins, entitlement.subscription?.status === 'active'], expected);
      });
    }),
  sabotages: {'another sum': statement('update coin_ledger set delta = delta * 2')},
};

const decisions: Invariant = {
  name: 'Each decision is logged, told and in force once',
  check: scene =>
    forEach(scene.members, async ({id, email, decisions, approvedBio}) => {
      const logged = sql`select action from audit_log where user_id = ${id} order by id`;
      const told = sql`select kind from notices where user_id = ${id}`;
      const inForce = sql`select bio from profiles
        join profile_revisions on id = approved_revision_id where profiles.user_id = ${id}`;
      const rejections = decisions.filter(decision => decision === 'profile_rejected');
      return [
        ...compare(`${email}'s log`, await column(scene, logged), decisions),
        ...compare(`${email}'s notices`, await column(scene, told), rejections),
        ...compare(`${email}'s profile`, await column(scene, inForce), [approvedBio]),
      ];
    }),
  sabotages: {
    'a lost decision': loseOne('audit_log'),
    'a doubled decision': statement(`insert into audit_log (at, action, user_id)
      select at, action, user_id from audit_log limit 1`),
    'a decision with no effect': statement(`update profile_revisions set bio = 'An older draft'`),
  },
};

const datesAndBlocks: Invariant = {
  name: 'Dates and blocks stand as acknowledged',
  check: scene =>
    forEach(scene.regulars, async ({id, name, dates, blocked}) => {
      const stored = sql`select id || ' ' || status from dates where proposer_id = ${id}
        union all select target_id || ' blocked' from blocks where owner_id = ${id}`;
      const expected = [...dates, ...[...blocked].map(userId => [userId, 'blocked'])];
      const lines = expected.map(pair => pair.join(' '));
      return compare(name, (await column(scene, stored)).sort(), lines.sort());
    }),
  sabotages: {'a lost date': loseOne('dates'), 'lost blocks': statement('delete from blocks')},
};

const photos: Invariant = {
  name: 'Photos in use are in the bucket, and removed ones are not',
  async check(scene) {
    const keys = new Set(await Array.fromAsync(scene.site.bucket.keys()));
    const keysOf = (ids: string[]) =>
      ids.flatMap(id => PHOTO_SIZES.map(size => photoKey(id, size)));
    return forEach(scene.members, async ({id, email, photoIds, removedPhotoIds}) => {
      const inUse = sql`select id from photos where user_id = ${id} and position is not null`;
      const found = keysOf([...photoIds, ...removedPhotoIds]).filter(key => keys.has(key));
      return [
        ...compare(`${email}'s photos`, await column(scene, inUse), photoIds),
        ...compare(`${email}'s files`, found, keysOf(photoIds)),
      ];
    });
  },
  sabotages: {
    'lost photos': statement('delete from photos'),
    'a file left behind': ({members: [{photoIds, removedPhotoIds}]}) => {
      const undo = hide(removedPhotoIds, () => true);
      removedPhotoIds.push(...photoIds);
      return undo;
    },
  },
};

const index: Invariant = {
  name: "Both servers' indexes equal the oracle",
  check: ({db, site, regulars}) =>
    forEach(regulars, async ({id, name, via}) => {
      const viewer = await plainViewer(db, id, new Date());
      const oracle = await plainList(db, sql`(${approvedProfiles})`, viewer, 'best');
      return forEach(site.origins, async origin =>
        compare(`${name}'s Discover`, await servedList(via(origin), 'best'), oracle),
      );
    }),
  sabotages: {
    'a change that the index missed': ({db, regulars}) =>
      sql`update profiles set paused = true where user_id = ${regulars[0].id}`.execute(db),
  },
};

/** What the database and the bucket must hold. */
export const STORED = [messages, ledger, balances, decisions, datesAndBlocks, photos, index];
