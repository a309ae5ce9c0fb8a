// Cuts the web's fonts from the phone's, and writes their style sheet. Each face is two files: one
// for English and Polish, and one that a browser fetches only when it meets another Latin letter.
import {readFile, writeFile} from 'node:fs/promises';
import subsetFont from 'subset-font';

const FACES = ['Inter-Regular', 'Inter-Medium', 'Inter-SemiBold', 'Fraunces-SemiBold'];

function between(first: number, last: number): string {
  return String.fromCodePoint(
    ...Array.from({length: last - first + 1}, (_, offset) => first + offset),
  );
}

const everyday = [...'ĄĆĘŁŃÓŚŹŻąćęłńóśźż\u00a0·–—‘’“”„…•€'];
const hex = (character: string) => `U+${character.codePointAt(0)!.toString(16)}`;
// Of two rules that cover a character, the later one is tried first.
const PARTS = [
  {suffix: '-extended', text: between(0xa0, 0x17f), range: 'U+a0-17f'},
  {
    suffix: '',
    text: between(0x20, 0x7e) + everyday.join(''),
    range: `U+20-7e, ${everyday.map(hex).join(', ')}`,
  },
];

const folder = new URL('../assets/fonts/', import.meta.url);
const rules = ['/* Written by scripts/subset-fonts.ts. */'];
for (const face of FACES) {
  const whole = await readFile(new URL(`${face}.ttf`, folder));
  for (const {suffix, text, range} of PARTS) {
    const file = `${face}${suffix}.woff2`;
    const options = {targetFormat: 'woff2' as const, keepFeatures: ['kern'], noHinting: true};
    await writeFile(new URL(`web/${file}`, folder), await subsetFont(whole, text, options));
    rules.push(
      `@font-face {font-family: ${face}; src: url('./${file}'); font-display: swap; unicode-range: ${range};}`,
    );
  }
}
await writeFile(new URL('web/fonts.css', folder), `${rules.join('\n')}\n`);
