import type {FastifyInstance} from 'fastify';
import type {Deps, Job, Reaction, SettingsGroup} from './deps.ts';

export interface ExportedFile {
  /** Its path inside the archive. */
  name: string;
  bytes: Uint8Array;
}

/** Everything that a feature adds to a server besides its endpoints. */
export interface Feature {
  settings?: SettingsGroup[];
  jobs?: Job[];
  reactions?: Reaction[];
  /**
   * Named sections of "Download my data". A list that grows with a member's history is an async
   * generator of batches of rows. In a list, a field such as `partnerId` gains the member's name.
   */
  exportData?(deps: Deps, userId: string): Promise<Record<string, unknown>>;
  exportFiles?(deps: Deps, userId: string): AsyncIterable<ExportedFile> | Promise<ExportedFile[]>;
  /** Runs before the server listens. Clean up in `http.addHook('onClose')`. */
  start?(deps: Deps, http: FastifyInstance): Promise<void> | void;
}
