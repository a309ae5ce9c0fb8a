import type {PackedIds} from './ids.ts';
import type {Matchable} from './listing.ts';

export interface Viewer extends Matchable {
  /** Members blocked in either direction. */
  blocked: PackedIds;
  /** The Unix second of their visit before this one; null during the first. */
  previousVisitAt?: number | null;
  /** Lists of the profile numbers to leave out, because the viewer has answered them. */
  answered?: readonly (readonly number[])[];
}

export interface AcquaintedViewer extends Viewer {
  /** Members who let the viewer see them even in incognito. */
  acquaintances: PackedIds;
}
