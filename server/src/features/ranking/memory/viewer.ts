import type {PackedIds} from './ids.ts';
import type {Matchable} from './listing.ts';
import type {MemberSet} from './memberSet.ts';

export interface Viewer extends Matchable {
  /** Members blocked in either direction. */
  blocked: PackedIds;
  /** The Unix second of their visit before this one; null during the first. */
  previousVisitAt?: number | null;
  /** Members to leave out because the viewer has answered them. */
  answered?: MemberSet;
}

export interface AcquaintedViewer extends Viewer {
  /** Members who let the viewer see them even in incognito. */
  acquaintances: PackedIds;
}
