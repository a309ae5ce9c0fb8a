import type {Endpoint} from '#contract/common/endpoint';
import type {Actor} from '../../inProcess/actor.ts';
import type {AnyInput, Input} from '../../inProcess/client.ts';
import type {World, WorldOptions} from './world.ts';

export interface Stage {
  world: World;
  /** An approved member on trial, who may already have a long history. */
  hero: Actor;
  moderator: Actor;
  /** A new approved member who fits the hero. */
  partner(): Promise<Actor>;
}

export interface Sample {
  endpoint: Endpoint;
  prepare(stage: Stage): Promise<AnyInput & {as?: Actor}> | (AnyInput & {as?: Actor});
  /** Why another member may make the very same call, though its path holds an id. */
  openToOthers?: string;
  /** The body holds an id that only its owner may use. */
  ownIdInBody?: boolean;
}

/**
 * One call that succeeds. `prepare` sets up what it needs afresh, since it runs many times on one
 * stage (about twenty; the clock moves an hour between them). The caller is `as`, or else the hero,
 * the moderator or a stranger, as the endpoint's access suggests. A call that would end the hero's
 * use to others (deleting, suspending) must be made by or to a `partner()`.
 */
export function sample<E extends Endpoint>(
  endpoint: E,
  prepare: (
    stage: Stage,
  ) => Promise<Input<E> & {as?: Actor}> | (Input<E> & {as?: Actor}) = () => ({}),
  notes: Pick<Sample, 'openToOthers' | 'ownIdInBody'> = {},
): Sample {
  return {endpoint, prepare: prepare as Sample['prepare'], ...notes};
}

/** What one area contributes to the checks that cover every endpoint and every table. */
export interface Scenario {
  /** Settings and stand-ins that the samples need. */
  setUp?(): Promise<Pick<WorldOptions, 'env' | 'extensions'> & {close?(): Promise<void>}>;
  /** One for each of the area's endpoints. */
  samples: Sample[];
  /**
   * The hero uses every feature of the area, in both directions. Whatever the hero types that must
   * be gone after deletion includes `secret`; whatever is private to a partner includes `theirs`.
   */
  live?(stage: Stage, marks: {secret: string; theirs: string}): Promise<void>;
  /** `table` or `table.column`, and why it may still mention a deleted member. */
  keeps?: Record<string, string>;
}
