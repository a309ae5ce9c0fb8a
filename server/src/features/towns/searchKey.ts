import {foldText} from '#contract/common/text';

/** "Bielsko-Biała" and " bielsko  biala" have the same key. */
export function searchKey(name: string): string {
  return foldText(name)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}
