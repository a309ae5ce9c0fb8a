import type {JSONColumnType} from 'kysely';
import type {DealBreakers} from '#contract/dealBreakers/endpoints';

declare module '../../services/database/database.ts' {
  interface Tables {
    dealBreakers: {userId: string; rules: JSONColumnType<DealBreakers>};
  }
}
