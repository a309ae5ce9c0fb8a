import {Readable} from 'node:stream';
import {finished} from 'node:stream/promises';
import {ZipFile} from 'yazl';
import {HOUR_MS} from '#contract/common/calendar';
import type {Language} from '#contract/common/wording';
import type {Deps} from '../../services/deps.ts';
import type {Feature} from '../../services/feature.ts';
import {limitRate, type RateLimit} from '../../services/rateLimit.ts';
import {leftOut} from './leftOut.ts';
import {loadAccount} from './me.ts';
import {namePeople} from './namePeople.ts';

const EXPORTS_PER_MEMBER: RateLimit = {name: 'exports', max: 5, windowMs: HOUR_MS};

type Batches = AsyncIterable<unknown[]> | unknown[][];

function batchesIn(section: unknown): Batches | null {
  if (Array.isArray(section)) return [section];
  return section instanceof Object && Symbol.asyncIterator in section ? (section as Batches) : null;
}

function indented(value: unknown, indent: string): string {
  return JSON.stringify(value ?? null, null, 2).replaceAll('\n', `\n${indent}`);
}

async function* listAsJson({db}: Deps, userId: string, batches: Batches): AsyncGenerator<string> {
  let separator = '';
  yield '[';
  for await (const batch of batches) {
    if (batch.length === 0) continue;
    const rows = await namePeople(db, userId, batch);
    yield separator + rows.map(row => `\n    ${indented(row, '    ')}`).join();
    separator = ',';
  }
  yield separator ? '\n  ]' : ']';
}

async function* dataAsJson(deps: Deps, userId: string, sections: object): AsyncGenerator<string> {
  let separator = '{';
  for (const [name, section] of Object.entries(sections)) {
    yield `${separator}\n  ${JSON.stringify(name)}: `;
    const batches = batchesIn(section);
    if (batches) yield* listAsJson(deps, userId, batches);
    else yield indented(section, '  ');
    separator = ',';
  }
  yield '\n}\n';
}

/**
 * A ZIP archive of `data.json` and the member's files, gathered from every feature. It is read no
 * faster than it is downloaded. A failure on the way breaks the download, so it never looks whole.
 */
export async function exportAccount(
  deps: Deps,
  features: Feature[],
  userId: string,
  language: Language,
): Promise<NodeJS.ReadableStream> {
  await limitRate(deps, EXPORTS_PER_MEMBER, userId);
  const mtime = deps.clock.now();
  const sections = {
    exportedAt: mtime,
    howWeUseIt: `${deps.settings.publicUrl}/legal/privacy`,
    leftOut: leftOut(language),
  };
  for (const feature of features) Object.assign(sections, await feature.exportData?.(deps, userId));

  const archive = new ZipFile();
  const output = archive.outputStream as Readable;
  function add(name: string, content: AsyncIterable<string> | Uint8Array[]): Promise<void> {
    const stream = Readable.from(content, {objectMode: false});
    archive.addReadStream(stream, name, {mtime});
    return finished(stream);
  }
  async function write(): Promise<void> {
    for (const feature of features) {
      for await (const {name, bytes} of (await feature.exportFiles?.(deps, userId)) ?? [])
        await add(name, [bytes]);
    }
    await add('data.json', dataAsJson(deps, userId, sections));
    // Some sections would be missing for a member who left meanwhile.
    await loadAccount(deps.db, userId);
    archive.end();
  }
  write().catch((error: Error) => output.destroy(error));
  return output;
}
