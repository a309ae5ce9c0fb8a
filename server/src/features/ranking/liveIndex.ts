import {sql} from 'kysely';
import {commonErrors} from '#contract/common/errors';
import type {Db} from '../../services/database/database.ts';
import type {Provider} from '../../services/deps.ts';
import {Refusal} from '../../services/refusal.ts';
import {currentBookmark, hasMovedOn, readChanges, type Bookmark} from './changeLog.ts';
import {loadListings, viewerJson, withIds} from './listings.ts';
import {MemberIndex} from './memory/memberIndex.ts';
import type {Viewer} from './memory/viewer.ts';

interface Copy {
  index: MemberIndex;
  bookmark: Bookmark;
}

export interface Opened {
  index: MemberIndex;
  viewer: Viewer;
}

const BATCH = 500;
/** Ranges of ids that are loaded side by side, by their first and last hex digit. */
const ID_RANGES = ['04', '59', 'af'];

async function loadCopy(db: Db): Promise<Copy> {
  // Taken first, so that whatever changes during the load is read again afterwards.
  const bookmark = await currentBookmark(db);
  const index = new MemberIndex();
  await Promise.all(
    ID_RANGES.map(async ([first, last]) => {
      const end = last!.padEnd(32, 'f');
      let from = sql`profiles.user_id >= ${first!.padEnd(32, '0')}`;
      for (;;) {
        const batch = await loadListings(db, sql`${from} and profiles.user_id <= ${end}`, BATCH);
        for (const listing of batch) index.add(listing);
        if (batch.length < BATCH) return;
        from = sql`profiles.user_id > ${batch.at(-1)!.userId}`;
      }
    }),
  );
  return {index, bookmark};
}

/** This server's index, which is brought up to date with the database before it is read. */
class LiveIndex {
  readonly #db: Db;
  #copy: Copy | null = null;
  #running: Promise<unknown> = Promise.resolve();
  #waiting: Promise<Copy> | null = null;

  constructor(db: Db) {
    this.#db = db;
  }

  /** The viewer, and an index that holds every change committed before this call. */
  async openFor(userId: string): Promise<Opened> {
    const {bookmark} = this.#copy ?? (await this.catchUp());
    const {rows} = await sql<{viewer: Viewer | null; stale: boolean}>`
      select ${viewerJson(userId)} as viewer, ${hasMovedOn(bookmark)} as stale`.execute(this.#db);
    const {viewer, stale} = rows[0]!;
    if (!viewer) throw new Refusal(commonErrors.profile_required);
    const {index} = (!stale && this.#copy) || (await this.catchUp());
    return {index, viewer};
  }

  /**
   * Updates run one at a time, so an older read never overwrites a newer. The one in progress may
   * have started too early for this caller, so all who arrive meanwhile share the next.
   */
  catchUp(): Promise<Copy> {
    if (!this.#waiting) {
      this.#waiting = this.#running.then(() => {
        this.#waiting = null;
        return this.#update();
      });
      this.#running = Promise.allSettled([this.#waiting]);
    }
    return this.#waiting;
  }

  async #update(): Promise<Copy> {
    if (!(await this.#applyChanges())) {
      // Let go first: two indexes at once would double the memory needed.
      this.#copy = null;
      this.#copy = await loadCopy(this.#db);
    }
    return this.#copy!;
  }

  async #applyChanges(): Promise<boolean> {
    const copy = this.#copy;
    const changes = copy && (await readChanges(this.#db, copy.bookmark));
    if (!changes) return false;
    for (let start = 0; start < changes.memberIds.length; start += BATCH) {
      const memberIds = changes.memberIds.slice(start, start + BATCH);
      const listings = await loadListings(this.#db, withIds(memberIds));
      for (const userId of memberIds) copy.index.remove(userId);
      for (const listing of listings) copy.index.add(listing);
    }
    copy.bookmark = changes.bookmark;
    return true;
  }
}

export const liveIndex: Provider<LiveIndex> = ({db}) => new LiveIndex(db);
