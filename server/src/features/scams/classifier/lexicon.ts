import {foldText} from '#contract/common/text';

/**
 * Word lists name their entries in lower case, separated by commas.
 * `wysl(ij|esz)` stands for both words and `pozycz*` for every word with that beginning. `^` is the
 * start of a clause, and `#sum` and its like are the marks that `sentencesOf` leaves.
 */
type WordLists<Concept extends string> = Partial<Record<Concept, string[]>>;

/** A tree of letters. It holds no spaces, so `b l i k`, `bl ik` and `blik` follow one path. */
interface Lexicon<Concept> {
  next: Map<string, Lexicon<Concept>>;
  word?: Concept;
  stem?: Concept;
}

export interface Match<Concept> {
  concept: Concept;
  lastWord: number;
}

const STANDS_FOR: Record<string, string> = {
  0: 'o',
  1: 'il',
  3: 'e',
  4: 'a',
  5: 's',
  7: 't',
  '@': 'a',
  $: 's',
  '!': 'il',
  '|': 'il',
};

function spellingsOf(entry: string): string[] {
  const [group, choices = ''] = /\(([^)]*)\)/.exec(entry) ?? [];
  if (!group) return [entry];
  return choices.split('|').flatMap(choice => spellingsOf(entry.replace(group, choice)));
}

export function lexiconOf<Concept extends string>(
  ...languages: WordLists<Concept>[]
): Lexicon<Concept> {
  const root: Lexicon<Concept> = {next: new Map()};
  const lists = languages.flatMap(language => Object.entries(language) as [Concept, string[]][]);
  for (const [concept, lines] of lists) {
    for (const spelling of foldText(lines.join(', ')).split(', ').flatMap(spellingsOf)) {
      let node = root;
      for (const letter of spelling.replace(/[ *]/g, '')) {
        const child = node.next.get(letter) ?? {next: new Map()};
        node.next.set(letter, child);
        node = child;
      }
      node[spelling.endsWith('*') ? 'stem' : 'word'] ??= concept;
    }
  }
  return root;
}

/** The longest entry that begins at `words[first]` and ends where a word does. */
export function entryAt<Concept>(
  lexicon: Lexicon<Concept>,
  words: string[],
  first: number,
): Match<Concept> | undefined {
  let longest: Match<Concept> | undefined;
  let nodes = [lexicon];
  for (let at = first; at < words.length && nodes.length > 0; at++) {
    let previous = '';
    for (const character of words[at] ?? '') {
      nodes = follow(nodes, character, character === previous);
      if (nodes.length === 0) return longest;
      const stem = nodes.find(node => node.stem)?.stem;
      if (stem) longest = {concept: stem, lastWord: at};
      previous = character;
    }
    const word = nodes.find(node => node.word)?.word;
    if (word) longest = {concept: word, lastWord: at};
  }
  return longest;
}

function follow<Concept>(
  nodes: Lexicon<Concept>[],
  character: string,
  isRepeat: boolean,
): Lexicon<Concept>[] {
  const reached: Lexicon<Concept>[] = [];
  for (const node of nodes) {
    for (const letter of character + (STANDS_FOR[character] ?? '')) {
      const child = node.next.get(letter);
      if (child) reached.push(child);
    }
  }
  return reached.length === 0 && isRepeat ? nodes : reached;
}
