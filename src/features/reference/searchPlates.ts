import {ALERT_DETAILS, RISK_FACTOR_DETAILS} from '../../presentation/findings/findingLabels';
import {PLATES} from './plates';
import type {ReferencePlate} from './plates';

/** Both lists are in id order, and no plate is in both. */
type PlateMatches = {titleMatches: ReferencePlate[]; textMatches: ReferencePlate[]};

// A period inside a number or a setting's name does not end a sentence.
const SENTENCE_PATTERN = /\S.*?\.(?=\s|$)/g;

/** Captures a word's stem, of at least four letters, before an English suffix. */
const INFLECTED_WORD_PATTERN = /^([a-z]{4,}?)(?:ing|ions?|ies|ed|es|[esy])$/;

/** Returns the names of the alerts and risk factors that link to `plate`. */
function listFindingLabels(plate: ReferencePlate): string[] {
  return [...Object.values(ALERT_DETAILS), ...Object.values(RISK_FACTOR_DETAILS)]
    .filter(({plateId}) => plateId === plate.id)
    .map(({label}) => label);
}

const SEARCH_INDEX = PLATES.map(plate => ({
  plate,
  title: plate.title.toLowerCase(),
  fullText: [plate.title, plate.category, plate.takeaway, plate.body, plate.ruleOfThumb]
    .concat(plate.codeLines ?? [], plate.keywords ?? [], listFindingLabels(plate))
    .join(' ')
    .toLowerCase(),
}));

/** Returns "rebalanc" for "rebalancing" and "skip" for "skipped", which occur in every word form. */
function getStem(term: string): string {
  return INFLECTED_WORD_PATTERN.exec(term)?.[1]?.replace(/([gnpt])\1$/, '$1') ?? term;
}

function splitTerms(searchText: string): string[] {
  return searchText.toLowerCase().trim().split(/\s+/).map(getStem);
}

function includesAllTerms(lowercaseText: string, terms: string[]): boolean {
  return terms.every(term => lowercaseText.includes(term));
}

/** Finds the plates that contain every word of `searchText`, in any letter case and word form. */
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
