import {sumBy} from '../../domain/sumBy';
import {ALERT_DETAILS, RISK_FACTOR_DETAILS} from '../../presentation/findings/findingLabels';
import {PLATES} from './plates';
import type {ReferencePlate} from './plates';
import {countOccurrences, includesAllTerms, normalizeText, parseSearchTerms} from './searchTerms';
import type {SearchTerm} from './searchTerms';

/** Best first: all terms are in the title, in one keyword or anywhere, or only some are found. */
const MATCH_KINDS = ['title', 'keyword', 'text', 'partial'] as const;
export type MatchKind = (typeof MATCH_KINDS)[number];

export type PlateMatch = {plate: ReferencePlate; kind: MatchKind};

/** The texts are normalized. */
type IndexEntry = {plate: ReferencePlate; title: string; keywords: string[]; fullText: string};

const MIN_MATCH_COUNT = 5;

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
    fullText: normalizeText(
      [title, category, takeaway, body, ruleOfThumb, ...codeLines, ...keywords].join(' '),
    ),
  };
}

let searchIndex: IndexEntry[] | undefined;

function getMatchKind({title, keywords, fullText}: IndexEntry, terms: SearchTerm[]): MatchKind {
  if (includesAllTerms(title, terms)) {
    return 'title';
  }
  if (keywords.some(keyword => includesAllTerms(keyword, terms))) {
    return 'keyword';
  }
  return includesAllTerms(fullText, terms) ? 'text' : 'partial';
}

/** Scores each entry by TF-IDF: a term counts for more the fewer entries have it. */
function scoreEntries(entries: IndexEntry[], terms: SearchTerm[]): number[] {
  const scoresByTerm = terms.map(term => {
    const counts = entries.map(({fullText}) => countOccurrences(fullText, term));
    const weight = Math.log(1 + entries.length / counts.filter(count => count > 0).length);
    return counts.map(count => (count === 0 ? 0 : (1 + Math.log(count)) * weight));
  });
  return entries.map((_, index) => sumBy(scoresByTerm, scores => scores[index] ?? 0));
}

/**
 * Finds the plates that contain every word of `searchText`, in any letter case and word form, best
 * first. Words can meet in a body by chance, so without a title or keyword match, plates that
 * contain only some of them fill the list to `MIN_MATCH_COUNT`.
 */
export function searchPlates(searchText: string): PlateMatch[] {
  // Built on the first search, so that opening Reference does not wait for it.
  searchIndex ??= PLATES.map(createIndexEntry);
  const terms = parseSearchTerms(searchText);
  const scores = scoreEntries(searchIndex, terms);
  const matches = searchIndex
    .map((entry, index) => ({
      plate: entry.plate,
      kind: getMatchKind(entry, terms),
      score: scores[index] ?? 0,
    }))
    .filter(({score}) => score > 0)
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
  const terms = parseSearchTerms(searchText);
  return body
    .replace(/`/g, '')
    .match(SENTENCE_PATTERN)
    ?.find(sentence => includesAllTerms(normalizeText(sentence), terms));
}
