import {availableParallelism} from 'node:os';
import {Piscina} from 'piscina';
import {inspectImage, type ImageProblem} from './inspect.ts';
import {WORKER_URL, type ProcessedImage, type RenderTask} from './render.ts';

export type {ProcessedImage};

// sharp borrows libuv's four threads, which files and token checks need too: leave them two.
const workers = new Piscina<RenderTask, ProcessedImage | null>({
  filename: WORKER_URL,
  minThreads: 0,
  maxThreads: Math.min(2, availableParallelism()),
  idleTimeout: 60_000,
});

/** Turns an upload into upright sRGB WebP sizes without metadata, or says why it cannot. */
export async function processImage(
  bytes: Uint8Array,
): Promise<ProcessedImage | {problem: ImageProblem}> {
  const header = await inspectImage(bytes);
  if ('problem' in header) return header;
  return (await workers.run({bytes, ...header})) ?? {problem: 'damaged_image'};
}
