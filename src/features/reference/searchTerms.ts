import {findRespacedPhrase, isMisspelling} from './spelling';

/** The alternative spellings of one word of a query. Each matches at the start of a word. */
export type SearchTerm = string[];

export type Vocabulary = {
  /** The normalized text of all plates. */
  text: string;
  /** The words of titles and keywords, to which a misspelled word is corrected. */
  subjectWords: readonly string[];
};

const STOP_WORDS = new Set(
  `a after again almost an and any are at be because been being but by can could did do does
  error exception for from get gets getting go goes going gone got had has have how i if in into is
  it its just kafka me my of on only or our s should since so some still suddenly that the their
  there this to very was we went were what when where which why will with would`.split(/\s+/),
);

/** The package of an exception's name in a log. */
const JAVA_PACKAGE_PATTERN = /\borg\.apache\.kafka\.[a-z.]*(?=[A-Z])/g;

/** The prefix of an environment variable or a script: KAFKA_NUM_PARTITIONS. */
const KAFKA_PREFIX_PATTERN = /^kafka /;

/** Maps a stem to the word that the plates use for it. */
const SYNONYMS = new Map([
  ['az', 'zone'],
  ['event', 'record'],
  ['messag', 'record'],
  ['msg', 'record'],
  ['node', 'broker'],
  ['pod', 'consumer'],
  ['rf', 'replication factor'],
  ['server', 'broker'],
]);

/** Captures a word's stem, of at least three letters, before an English suffix. */
const INFLECTED_WORD_PATTERN = /^(?:([a-z]{4,}?)(?:ing|ions?|ies|ed|es|[esy])|([a-z]{3}e?)s)$/;

/** Returns the words of `text` in lowercase, each after one space. Camel case separates words. */
export function normalizeText(text: string): string {
  return ` ${text}`
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, ' ');
}

/** Returns "rebalanc" for "rebalancing" and "skip" for "skipped", which occur in every word form. */
function getStem(word: string): string {
  const [, longStem, shortStem] = INFLECTED_WORD_PATTERN.exec(word) ?? [];
  return longStem?.replace(/([dgnpt])\1$/, '$1') ?? shortStem ?? word;
}

function createTerm(word: string): SearchTerm {
  const stem = getStem(word);
  const synonym = SYNONYMS.get(stem);
  return synonym === undefined ? [stem] : [stem, synonym];
}

function removeStopWords(words: string[]): string[] {
  const contentWords = words.filter(word => !STOP_WORDS.has(word));
  return contentWords.length > 0 ? contentWords : words;
}

/** Returns the terms of a keyword. */
export function parsePhraseTerms(normalizedPhrase: string): SearchTerm[] {
  return removeStopWords(normalizedPhrase.trim().split(' ')).map(createTerm);
}

/** A word that no plate has is tried with other word breaks, then in parts, then as a misspelling. */
function resolveWord(word: string, vocabulary: Vocabulary): SearchTerm[] {
  const term = createTerm(word);
  if (includesAllTerms(vocabulary.text, [term])) {
    return [term];
  }
  const respacedWord = findRespacedPhrase(getStem(word), vocabulary.text);
  if (respacedWord !== undefined) {
    return [[respacedWord]];
  }
  // The parts of an unknown exception's name meet in a body only by chance.
  if (word.endsWith('exception')) {
    return [term];
  }
  if (word.includes(' ')) {
    return removeStopWords(word.split(' ')).flatMap(part => resolveWord(part, vocabulary));
  }
  const correctWord = vocabulary.subjectWords.find(
    candidate => isMisspelling(word, candidate) || isMisspelling(getStem(word), getStem(candidate)),
  );
  return [correctWord === undefined ? term : createTerm(correctWord)];
}

/** Splits at whitespace and `=` only, so `max.poll.records` is one term if a plate has it. */
export function parseSearchTerms(searchText: string, vocabulary: Vocabulary): SearchTerm[] {
  const words = searchText
    .replace(JAVA_PACKAGE_PATTERN, '')
    .split(/[\s=]+/)
    .map(word => normalizeText(word).trim().replace(KAFKA_PREFIX_PATTERN, ''))
    .filter(word => word !== '');
  return removeStopWords(words).flatMap(word => resolveWord(word, vocabulary));
}

export function countOccurrences(normalizedText: string, term: SearchTerm): number {
  return term.reduce((count, stem) => count + normalizedText.split(` ${stem}`).length - 1, 0);
}

export function includesAllTerms(normalizedText: string, terms: SearchTerm[]): boolean {
  return terms.every(term => term.some(stem => normalizedText.includes(` ${stem}`)));
}
