// Fails on a text that a language lacks, that has the wrong forms or placeholders, or that no code uses.
import {LANGUAGES} from '#contract/common/wording';
import {faultsOf, readTexts} from './texts/resources.ts';
import {keysUsedBy} from './texts/usage.ts';

const english = readTexts('en');
const faults = LANGUAGES.flatMap(language =>
  faultsOf(readTexts(language), english, language).map(fault => `${language}: ${fault}`),
);

const {used, tooWide} = keysUsedBy(['server', '.', 'web']);
faults.push(
  ...tooWide.map(code => `${code} has the type of any key. Give it the type of those it can be`),
);
for (const key of english.keys()) if (!used.has(key)) faults.push(`${key} is not used`);

console.log(faults.join('\n') || `${english.size} texts in ${LANGUAGES.length} languages`);
process.exitCode = faults.length > 0 ? 1 : 0;
