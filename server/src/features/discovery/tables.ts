import type {Generated, JSONColumnType} from 'kysely';
import type {SearchFilters} from '#contract/discovery/filters';

declare module '../../services/database/database.ts' {
  interface Tables {
    savedSearches: {
      id: Generated<string>;
      /** The order of saving. */
      number: Generated<number>;
      userId: string;
      name: string;
      filters: JSONColumnType<SearchFilters>;
      /** Members first approved from this moment on are news. Null while the alert is off. */
      alertFrom: Date | null;
      alertedAt: Date | null;
      /** What `alertFrom` was when the latest alert went out. */
      newsFrom: Date | null;
    };
  }
}
