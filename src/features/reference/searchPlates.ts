import {PLATES} from './plates';
import type {ReferencePlate} from './plates';

/** Both lists are in id order, and no plate is in both. */
type PlateMatches = {titleMatches: ReferencePlate[]; textMatches: ReferencePlate[]};

// A period inside a number or a setting's name does not end a sentence.
const SENTENCE_PATTERN = /\S.*?\.(?=\s|$)/g;

const SEARCH_INDEX = PLATES.map(plate => ({
  plate,
  title: plate.title.toLowerCase(),
  fullText: [plate.title, plate.category, plate.takeaway, plate.body, plate.ruleOfThumb]
    .concat(plate.codeLines ?? [])
    .join(' ')
    .toLowerCase(),
}));

function splitTerms(searchText: string): string[] {
  return searchText.toLowerCase().trim().split(/\s+/);
}

function includesAllTerms(lowercaseText: string, terms: string[]): boolean {
  return terms.every(term => lowercaseText.includes(term));
}

/** Finds the plates that contain every whitespace-separated term of `searchText`, in any case. */
export function searchPlates(searchText: string): PlateMatches {
  const terms = splitTerms(searchText);
  const matches: PlateMatches = {titleMatches: [], textMatches: []};
  for (const {plate, title, fullText} of SEARCH_INDEX) {
    if (includesAllTerms(title, terms)) {
      matches.titleMatches.push(plate);
    } else if (includesAllTerms(fullText, terms)) {
      matches.textMatches.push(plate);
    }
  }
  return matches;
}

/** Returns the first sentence of `body` that has every term of `searchText`, without backticks. */
export function findMatchingSentence(body: string, searchText: string): string | undefined {
  const terms = splitTerms(searchText);
  return body
    .replace(/`/g, '')
    .match(SENTENCE_PATTERN)
    ?.find(sentence => includesAllTerms(sentence.toLowerCase(), terms));
}
