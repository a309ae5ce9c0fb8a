import {availableParallelism} from 'node:os';
import {Tinypool} from 'tinypool';
import {admission} from '../admission.ts';
import {inspectImage, type ImageProblem} from './inspect.ts';
import {DECODING_BUDGET_BYTES} from './memory.ts';
import {WORKER_URL, type ProcessedImage, type RenderTask} from './render.ts';

export type {ProcessedImage};

type Rendered = ProcessedImage | {problem: ImageProblem};

const DECODERS = Math.min(2, availableParallelism());

// Processes rather than threads: their memory can be made to return, and a crash stays theirs.
const decoders = new Tinypool({
  filename: WORKER_URL,
  runtime: 'child_process',
  serialization: 'advanced',
  minThreads: 0,
  maxThreads: DECODERS,
  idleTimeout: 60_000,
  execArgv: ['--expose-gc'],
  // glibc would otherwise keep hundreds of megabytes that were freed.
  env: {MALLOC_MMAP_THRESHOLD_: '1048576', MALLOC_ARENA_MAX: '2'},
});
// A decoder that is killed while idle is replaced. Without a listener, it would end the server.
decoders.on('error', () => {});
const whenThereIsRoom = admission(DECODING_BUDGET_BYTES, DECODERS);

/** Turns an upload into upright sRGB WebP sizes without metadata, or says why it cannot. */
export async function processImage(bytes: Uint8Array): Promise<Rendered> {
  const header = await inspectImage(bytes);
  if ('problem' in header) return header;
  const task: RenderTask = {bytes, ...header};
  return whenThereIsRoom(header.memoryBytes, () => decoders.run(task) as Promise<Rendered>);
}
