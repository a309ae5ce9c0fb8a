import type {ComponentType} from 'react';
import type {RouteParams} from '../hooks';
import type {TabName} from '../hooks/useNavigate';

/**
 * Who can open a screen. Beside the contract's kinds of access:
 * - `guest`: nobody is signed in.
 * - `newcomer`: an active account without a profile.
 * - `suspended`: a suspended account.
 */
export type Audience =
  'guest' | 'newcomer' | 'suspended' | 'anyAccount' | 'activeAccount' | 'member' | 'moderator';

/** A page is loaded on demand, and gets its route's parameters as props. */
export type PageLoader<Props> = () => Promise<{default: ComponentType<Props>}>;

export interface ScreenEntry<Props> {
  /** Its address on the web and as a deep link, such as `members/:userId`. */
  path: string;
  access: Audience;
  page: PageLoader<Props>;
}

export interface TabEntry {
  page: PageLoader<object>;
  useBadge?: () => number;
  /** From tablet width, the tab's page stays beside this screen, which its rows open. */
  staysBeside?: keyof RouteParams;
}

type PropsOf<Params> = [Params] extends [undefined] ? object : NonNullable<Params>;

/** What one part of the product adds to the app. */
export interface Area {
  screens?: {[Name in keyof RouteParams]?: ScreenEntry<PropsOf<RouteParams[Name]>>};
  tabs?: Partial<Record<TabName, TabEntry>>;
  /** Mounted beside the navigator for as long as the account is in that audience. */
  background?: {access: Audience; component: ComponentType}[];
}
