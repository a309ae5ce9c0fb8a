import {foldText, withoutInvisible} from '#contract/common/text';

/** Cyrillic as Polish would spell it, and the Latin letters that are no letter with an accent. */
// prettier-ignore
const PLAIN_LETTERS: Record<string, string> = {
  а: 'a', б: 'b', в: 'w', г: 'g', ґ: 'g', д: 'd', е: 'e', є: 'e', ж: 'z', з: 'z', и: 'i', і: 'i',
  к: 'k', л: 'l', м: 'm', н: 'n', о: 'o', п: 'p', р: 'r', с: 's', т: 't', у: 'u', ф: 'f', х: 'ch',
  ц: 'c', ч: 'cz', ш: 'sz', щ: 'szcz', ъ: '', ы: 'y', ь: '', э: 'e', ю: 'iu', я: 'ia',
  ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ð: 'd', þ: 'th', ı: 'i', ħ: 'h', ə: 'e',
};

const APOSTROPHE = /['‘’ʻʼ`]/g;

/** "Bielsko-Biała" and " bielsko  biala" have the same key, and so have "Варшава" and "Warszawa". */
export function searchKey(name: string): string {
  return foldText(withoutInvisible(name.normalize('NFKC')).replace(APOSTROPHE, ''))
    .replace(/[^ -~]/g, letter => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}
