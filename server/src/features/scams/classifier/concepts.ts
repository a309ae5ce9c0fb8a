import {CUES} from './cues.ts';
import {CYRILLIC_GRAMMAR, CYRILLIC_MEANINGS} from './cyrillic.ts';
import {ENDINGS, GRAMMAR} from './grammar.ts';
import {entryAt, lexiconOf, type Match} from './lexicon.ts';
import {sentencesOf} from './sentences.ts';
import {SUBJECTS} from './subjects.ts';

/** `unknown` stands for a run of words that are in no list. */
export type Concept = keyof typeof SUBJECTS | keyof typeof CUES | keyof typeof GRAMMAR | 'unknown';

/** The concepts of a few neighbouring sentences, sentence by sentence. */
export type Passage = Concept[][];

/** The story, the sum and the request are often separate sentences, but seldom far apart. */
const SENTENCES_PER_PASSAGE = 3;

const meanings = lexiconOf<Concept>({...SUBJECTS, ...CUES}, CYRILLIC_MEANINGS);
const grammar = lexiconOf<Concept>(GRAMMAR, CYRILLIC_GRAMMAR);

/** In the order of their words. A word can have both a meaning and a part in the grammar. */
function conceptsIn(words: string[]): Concept[] {
  const found: Concept[] = [];
  let grammarReadTo = -1;
  let meaningReadTo = -1;
  words.forEach((word, at) => {
    const part =
      at > grammarReadTo ? (entryAt(grammar, words, at) ?? byEnding(word, at)) : undefined;
    if (part) {
      if (part.concept !== 'filler') found.push(part.concept);
      grammarReadTo = part.lastWord;
    }
    const meaning = at > meaningReadTo ? entryAt(meanings, words, at) : undefined;
    if (meaning) {
      found.push(meaning.concept);
      meaningReadTo = meaning.lastWord;
    }
    const isUnread = at > grammarReadTo && at > meaningReadTo;
    if (isUnread && word.length > 2 && found.at(-1) !== 'unknown') found.push('unknown');
  });
  return found;
}

function byEnding(word: string, at: number): Match<Concept> | undefined {
  const concept = ENDINGS.find(([ending]) => ending.test(word))?.[1];
  return concept && {concept, lastWord: at};
}

/** Overlapping passages, so that a long letter neither hides a request nor adds up to one. */
export function passagesOf(text: string): Passage[] {
  const sentences = sentencesOf(text).map(conceptsIn);
  const length = Math.max(1, sentences.length - SENTENCES_PER_PASSAGE + 1);
  return Array.from({length}, (_, first) => sentences.slice(first, first + SENTENCES_PER_PASSAGE));
}
