import {availableParallelism} from 'node:os';
import {Tinypool} from 'tinypool';
import type {Crop} from '#contract/photos/crop';
import {PHOTO_FULL_EDGE} from '#contract/photos/limits';
import {admission} from '../admission.ts';
import {inspectImage, type ImageProblem} from './inspect.ts';
import {DECODING_BUDGET_BYTES} from './memory.ts';
import {WORKER_URL, type ProcessedImage, type RenderTask, type SmallSizes} from './render.ts';

export type {ProcessedImage};

type Rendered = ProcessedImage | {problem: ImageProblem};

const AT_ONCE = Math.min(2, availableParallelism());

// A process rather than a thread: its memory can be made to return, and a crash stays its own.
const decoder = new Tinypool({
  filename: WORKER_URL,
  runtime: 'child_process',
  serialization: 'advanced',
  minThreads: 0,
  maxThreads: 1,
  concurrentTasksPerWorker: AT_ONCE,
  idleTimeout: 60_000,
  execArgv: ['--expose-gc'],
  // glibc would otherwise keep hundreds of megabytes that were freed.
  env: {MALLOC_MMAP_THRESHOLD_: '1048576', MALLOC_ARENA_MAX: '2'},
});
// A decoder that is killed while idle is replaced. Without a listener, it would end the server.
decoder.on('error', () => {});
const whenThereIsRoom = admission(DECODING_BUDGET_BYTES, AT_ONCE);

/** Turns an upload into upright sRGB WebP sizes without metadata, or says why it cannot. */
export async function processImage(bytes: Uint8Array): Promise<Rendered> {
  const header = await inspectImage(bytes);
  if ('problem' in header) return header;
  const task: RenderTask = {bytes, ...header};
  return whenThereIsRoom(header.memoryBytes, () => decoder.run(task) as Promise<Rendered>);
}

/** The largest size decoded, and a copy of it. */
const CROP_MEMORY_BYTES = 2 * 4 * PHOTO_FULL_EDGE ** 2;

/** The card and thumbnail of one part of a photo's largest size. */
export function cropImage(full: Uint8Array, crop: Crop): Promise<SmallSizes> {
  return whenThereIsRoom(
    CROP_MEMORY_BYTES,
    () => decoder.run({full, crop}, {name: 'renderCrop'}) as Promise<SmallSizes>,
  );
}
