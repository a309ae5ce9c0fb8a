import type {Range} from '#contract/common/text';
import type {Languages} from './languages.ts';
import type {Area} from './places.ts';
import type {Trait} from './traits.ts';

/** Who is wanted. Discover, Search, Find friends, alerts and introductions differ only in this. */
export interface Criteria {
  today: number;
  refused: readonly Trait[];
  ages: Range;
  area: Area | null;
  /** An ISO 3166 code; null for any. */
  country: string | null;
  /** The earliest day on which the last visit may have been; null for any. */
  activeSince: number | null;
  /** At least one of each, unless the list is empty. */
  values: readonly string[];
  interests: readonly string[];
  /** The member speaks one language of each list. */
  languages: readonly Languages[];
  /** The viewer's languages, one of which the member must accept, unless the list is empty. */
  ownLanguages: Languages;
  /** The viewer's traits, none of which the member may refuse. */
  ownTraits: readonly Trait[];
  /** The ages that the viewer counts as, one of which the member must seek; null to ignore. */
  ownAges: Range | null;
}
