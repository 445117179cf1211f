import {sumBy} from '../../domain/sumBy';
import {ALERT_DETAILS, RISK_FACTOR_DETAILS} from '../../presentation/findings/findingLabels';
import {PLATES} from './plates';
import type {ReferencePlate} from './plates';
import {
  countOccurrences,
  includesAllTerms,
  normalizeText,
  parsePhraseTerms,
  parseSearchTerms,
} from './searchTerms';
import type {SearchTerm, Vocabulary} from './searchTerms';

/**
 * Best first: all terms are in the title, or in one keyword, or the query has a whole keyword of
 * several words. Else all terms are somewhere in the text, or only some.
 */
const MATCH_KINDS = ['title', 'keyword', 'text', 'partial'] as const;
export type MatchKind = (typeof MATCH_KINDS)[number];

export type PlateMatch = {plate: ReferencePlate; kind: MatchKind};

/** The texts are normalized. */
type IndexEntry = {
  plate: ReferencePlate;
  title: string;
  keywords: string[];
  /** The terms of each keyword that has several. */
  phrases: SearchTerm[][];
  /** The title and the keywords. */
  subjectText: string;
  fullText: string;
};

type SearchIndex = {entries: IndexEntry[]; vocabulary: Vocabulary};

const MIN_MATCH_COUNT = 5;

/** A partial match has at least this share of the weight of all terms. */
const MIN_COVERAGE = 0.5;

/** What a term in the title or a keyword adds to its frequency score. */
const SUBJECT_BONUS = 2;

// A period inside a number or a setting's name does not end a sentence.
const SENTENCE_PATTERN = /\S.*?\.(?=\s|$)/g;

/** Returns the names of the alerts and risk factors that link to `plate`. */
function listFindingLabels(plate: ReferencePlate): string[] {
  return [...Object.values(ALERT_DETAILS), ...Object.values(RISK_FACTOR_DETAILS)]
    .filter(({plateId}) => plateId === plate.id)
    .map(({label}) => label);
}

function createIndexEntry(plate: ReferencePlate): IndexEntry {
  const {title, category, takeaway, body, ruleOfThumb, codeLines = []} = plate;
  const keywords = [...(plate.keywords ?? []), ...listFindingLabels(plate)];
  return {
    plate,
    title: normalizeText(title),
    keywords: keywords.map(normalizeText),
    phrases: keywords
      .map(keyword => parsePhraseTerms(normalizeText(keyword)))
      .filter(terms => terms.length > 1),
    subjectText: normalizeText([title, ...keywords].join(' ')),
    fullText: normalizeText(
      [title, category, takeaway, body, ruleOfThumb, ...codeLines, ...keywords].join(' '),
    ),
  };
}

function createSearchIndex(): SearchIndex {
  const entries = PLATES.map(createIndexEntry);
  const subjectWords = new Set(entries.flatMap(({subjectText}) => subjectText.trim().split(' ')));
  const text = entries.map(({fullText}) => fullText).join('');
  return {entries, vocabulary: {text, subjectWords: Array.from(subjectWords)}};
}

let searchIndex: SearchIndex | undefined;

/** Built on the first search, so that opening Reference does not wait for it. */
function getSearchIndex(): SearchIndex {
  searchIndex ??= createSearchIndex();
  return searchIndex;
}

function getMatchKind(entry: IndexEntry, terms: SearchTerm[]): MatchKind {
  if (includesAllTerms(entry.title, terms)) {
    return 'title';
  }
  const queryText = ` ${terms.flat().join(' ')}`;
  if (
    entry.keywords.some(keyword => includesAllTerms(keyword, terms)) ||
    entry.phrases.some(phrase => includesAllTerms(queryText, phrase))
  ) {
    return 'keyword';
  }
  return includesAllTerms(entry.fullText, terms) ? 'text' : 'partial';
}

type WeightedTerm = {term: SearchTerm; weight: number};

/** A term weighs more the fewer entries have it. One that none has weighs as much as the rarest. */
function weighTerm(term: SearchTerm, entries: IndexEntry[]): WeightedTerm {
  const entryCount = entries.filter(({fullText}) => includesAllTerms(fullText, [term])).length;
  return {term, weight: Math.log(1 + entries.length / Math.max(1, entryCount))};
}

/** `score` is TF-IDF, and `coverage` is the share of the weight of `terms` that `entry` has. */
function scoreEntry(entry: IndexEntry, terms: WeightedTerm[]): {score: number; coverage: number} {
  const foundTerms = terms.filter(({term}) => includesAllTerms(entry.fullText, [term]));
  const score = sumBy(foundTerms, ({term, weight}) => {
    const bonus = includesAllTerms(entry.subjectText, [term]) ? SUBJECT_BONUS : 0;
    return (1 + Math.log(countOccurrences(entry.fullText, term)) + bonus) * weight;
  });
  const getWeight = ({weight}: WeightedTerm): number => weight;
  return {score, coverage: sumBy(foundTerms, getWeight) / sumBy(terms, getWeight)};
}

/**
 * Finds the plates that contain every word of `searchText`, in any letter case and word form, best
 * first. Words can meet in a body by chance, so without a title or keyword match, plates that
 * contain most of them fill the list to `MIN_MATCH_COUNT`.
 */
export function searchPlates(searchText: string): PlateMatch[] {
  const {entries, vocabulary} = getSearchIndex();
  const terms = parseSearchTerms(searchText, vocabulary);
  const weightedTerms = terms.map(term => weighTerm(term, entries));
  const matches = entries
    .map(entry => ({
      plate: entry.plate,
      kind: getMatchKind(entry, terms),
      ...scoreEntry(entry, weightedTerms),
    }))
    .filter(
      ({kind, score, coverage}) => score > 0 && (kind !== 'partial' || coverage >= MIN_COVERAGE),
    )
    .sort(
      (left, right) =>
        MATCH_KINDS.indexOf(left.kind) - MATCH_KINDS.indexOf(right.kind) ||
        right.score - left.score,
    );
  const fullMatches = matches.filter(({kind}) => kind !== 'partial');
  return fullMatches.some(({kind}) => kind !== 'text')
    ? fullMatches
    : matches.slice(0, Math.max(fullMatches.length, MIN_MATCH_COUNT));
}

/** Returns the first sentence of `body` that has every term of `searchText`, without backticks. */
export function findMatchingSentence(body: string, searchText: string): string | undefined {
  const terms = parseSearchTerms(searchText, getSearchIndex().vocabulary);
  return body
    .replace(/`/g, '')
    .match(SENTENCE_PATTERN)
    ?.find(sentence => includesAllTerms(normalizeText(sentence), terms));
}
