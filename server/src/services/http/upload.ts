import {randomUUID} from 'node:crypto';
import {open, unlink, type FileHandle} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import multipart from '@fastify/multipart';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import {commonErrors} from '#contract/common/errors';
import {photoErrors} from '#contract/photos/endpoints';
import {PHOTO_MAX_BYTES} from '#contract/photos/limits';
import {admission} from '../admission.ts';
import {invalidField, Refusal} from '../refusal.ts';

const FRAMING_BYTES = 64 * 1024;
const DISK_BUDGET_BYTES = 30 * PHOTO_MAX_BYTES;
/** A connection that was lost without a word must not keep its account's turn for long. */
const STALL_MS = 30_000;

// Counted as bytes arrive, so a slow upload takes no more of the budget than it has sent.
let bytesHeld = 0;
const whenThereIsMemory = admission(1.5 * PHOTO_MAX_BYTES);
const lastUploadOf = new Map<string, Promise<unknown>>();

export async function acceptUploads(http: FastifyInstance): Promise<void> {
  await http.register(multipart, {
    limits: {files: 1, fields: 5, fieldSize: 1024, fileSize: PHOTO_MAX_BYTES + 1},
  });
}

function noFile(): Refusal {
  return invalidField('file', 'server/http:noFile.sendOneComplete');
}

async function* chunksOf(request: FastifyRequest): AsyncGenerator<Buffer> {
  const stall = setTimeout(() => request.raw.destroy(), STALL_MS);
  try {
    // Its sender may have given up while it waited for its turn.
    if (request.raw.destroyed) throw noFile();
    const part = await request.file();
    if (part?.fieldname !== 'file') throw noFile();
    for await (const chunk of part.file) {
      stall.refresh();
      yield chunk as Buffer;
    }
  } catch {
    // Whatever breaks the stream here is the sender's doing: bad framing, or a dropped connection.
    throw noFile();
  } finally {
    clearTimeout(stall);
  }
}

const tooLarge = () => new Refusal(photoErrors.photo_too_large);

/** It has no name, so that not even a crash leaves an original on the disk. */
async function scratchFile(): Promise<FileHandle> {
  const path = join(tmpdir(), `upload-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  await unlink(path);
  return file;
}

async function receive<Result>(
  request: FastifyRequest,
  use: (bytes: Buffer) => Promise<Result>,
): Promise<Result> {
  let file: FileHandle | undefined;
  let size = 0;
  try {
    const scratch = (file = await scratchFile());
    for await (const chunk of chunksOf(request)) {
      size += chunk.length;
      bytesHeld += chunk.length;
      if (size > PHOTO_MAX_BYTES) throw tooLarge();
      if (bytesHeld > DISK_BUDGET_BYTES) throw new Refusal(commonErrors.service_unavailable);
      await scratch.appendFile(chunk);
    }
    return await whenThereIsMemory(size, async () =>
      use((await scratch.read(Buffer.alloc(size), {position: 0})).buffer),
    );
  } finally {
    bytesHeld -= size;
    // Discards what is left of a refused body, so that the sender gets to read the answer.
    request.raw.unpipe().resume();
    await file?.close();
  }
}

/**
 * Gives `use` the request's `file`, which waits on the disk until there is memory for it. An
 * account's uploads take turns, and wait unread, so that they take one place in any queue.
 */
export async function withUpload<Result>(
  request: FastifyRequest,
  accountId: string,
  use: (bytes: Buffer) => Promise<Result>,
): Promise<Result> {
  if (Number(request.headers['content-length']) > PHOTO_MAX_BYTES + FRAMING_BYTES) throw tooLarge();

  const upload = Promise.allSettled([lastUploadOf.get(accountId)]).then(() =>
    receive(request, use),
  );
  lastUploadOf.set(accountId, upload);
  try {
    return await upload;
  } finally {
    if (lastUploadOf.get(accountId) === upload) lastUploadOf.delete(accountId);
  }
}
