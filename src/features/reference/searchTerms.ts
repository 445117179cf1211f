/** The alternative spellings of one word of a query. Each matches at the start of a word. */
export type SearchTerm = string[];

const STOP_WORD_PATTERN =
  /^(an?|and|are|at|but|can|do|does|for|from|how|i|in|is|it|kafka|my|of|on|only|should|the|to|what|when|why|with)$/;

/** The package of an exception's name in a log. */
const JAVA_PACKAGE_PATTERN = /\borg\.apache\.kafka\.[a-z.]*(?=[A-Z])/g;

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

/** Returns the words of `text` in lowercase, each after one space and without punctuation. */
export function normalizeText(text: string): string {
  return ` ${text}`.toLowerCase().replace(/[^a-z0-9]+/g, ' ');
}

/** Returns "rebalanc" for "rebalancing" and "skip" for "skipped", which occur in every word form. */
function getStem(word: string): string {
  const [, longStem, shortStem] = INFLECTED_WORD_PATTERN.exec(word) ?? [];
  return longStem?.replace(/([dgnpt])\1$/, '$1') ?? shortStem ?? word;
}

/** Splits at whitespace only, so `max.poll.records` is one term. */
export function parseSearchTerms(searchText: string): SearchTerm[] {
  const words = searchText
    .replace(JAVA_PACKAGE_PATTERN, '')
    .split(/\s+/)
    .map(word => normalizeText(word).trim())
    .filter(word => word !== '');
  const contentWords = words.filter(word => !STOP_WORD_PATTERN.test(word));
  return (contentWords.length > 0 ? contentWords : words).map(getStem).map(stem => {
    // Without its separators, an error code such as FENCED_INSTANCE_ID starts its exception's name.
    const alternative = SYNONYMS.get(stem) ?? stem.replace(/ /g, '');
    return alternative === stem ? [stem] : [stem, alternative];
  });
}

export function countOccurrences(normalizedText: string, term: SearchTerm): number {
  return term.reduce((count, stem) => count + normalizedText.split(` ${stem}`).length - 1, 0);
}

export function includesAllTerms(normalizedText: string, terms: SearchTerm[]): boolean {
  return terms.every(term => term.some(stem => normalizedText.includes(` ${stem}`)));
}
