import {ZipFile} from 'yazl';
import {HOUR_MS} from '#contract/common/calendar';
import type {Deps} from '../../services/deps.ts';
import type {Feature} from '../../services/feature.ts';
import {limitRate, type RateLimit} from '../../services/rateLimit.ts';

const EXPORTS_PER_MEMBER: RateLimit = {name: 'exports', max: 5, windowMs: HOUR_MS};

/** A ZIP archive of `data.json` and the member's photos, gathered from every feature. */
export async function exportAccount(
  deps: Deps,
  features: Feature[],
  userId: string,
): Promise<NodeJS.ReadableStream> {
  await limitRate(deps, EXPORTS_PER_MEMBER, userId);
  const mtime = deps.clock.now();
  const data = {exportedAt: mtime, howWeUseIt: `${deps.settings.publicUrl}/legal/privacy`};
  const archive = new ZipFile();

  // Everything is read before the first byte leaves, so a failure is an error and not a short file.
  for (const feature of features) {
    Object.assign(data, await feature.exportData?.(deps, userId));
    for (const file of (await feature.exportFiles?.(deps, userId)) ?? []) {
      archive.addBuffer(Buffer.from(file.bytes), file.name, {mtime, compress: false});
    }
  }
  archive.addBuffer(Buffer.from(JSON.stringify(data, null, 2)), 'data.json', {mtime});
  archive.end();
  return archive.outputStream;
}
