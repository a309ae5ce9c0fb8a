import {availableParallelism} from 'node:os';
import {Piscina} from 'piscina';
import {admission} from './admission.ts';
import {inspectImage, type ImageProblem} from './inspect.ts';
import {DECODING_BUDGET_BYTES} from './memory.ts';
import {WORKER_URL, type ProcessedImage, type RenderTask} from './render.ts';

export type {ProcessedImage};

type Rendered = ProcessedImage | {problem: ImageProblem};

// sharp borrows libuv's four threads, which files and token checks need too: leave them two.
const THREADS = Math.min(2, availableParallelism());

const startWorkers = (maxThreads: number) =>
  new Piscina<RenderTask, Rendered>({
    filename: WORKER_URL,
    minThreads: 0,
    maxThreads,
    idleTimeout: 60_000,
  });

const workers = startWorkers(THREADS);
const whenThereIsRoom = admission(DECODING_BUDGET_BYTES, THREADS);

/** WebAssembly gives its memory back only when its thread ends. */
function renderInOwnWorker(task: RenderTask): Promise<Rendered> {
  const worker = startWorkers(1);
  return worker.run(task).finally(() => worker.destroy());
}

/** Turns an upload into upright sRGB WebP sizes without metadata, or says why it cannot. */
export async function processImage(bytes: Uint8Array): Promise<Rendered> {
  const header = await inspectImage(bytes);
  if ('problem' in header) return header;
  const task = {bytes, ...header};
  return whenThereIsRoom(header.memoryBytes, () =>
    header.isHeic ? renderInOwnWorker(task) : workers.run(task),
  );
}
